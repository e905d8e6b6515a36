import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '@/theme';

interface DividerProps {
  /** Aligns both ends with the content of a `ListRow`, for use in a flush `Card`. */
  isInset?: boolean;
}

export function Divider({ isInset = false }: DividerProps): ReactElement {
  return <PaperDivider bold style={isInset && styles.inset} />;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg },
});
