import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';

interface PageHeadingProps {
  title: string;
  message: string;
  align?: 'left' | 'center';
}

/** The large title of a screen whose app bar has none. */
export function PageHeading({ title, message, align }: PageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="display" role="heading" align={align}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align={align}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
