import { StyleSheet } from 'react-native';

import { colors } from '@/theme';

export const selectionStyles = StyleSheet.create({
  unselected: { borderWidth: 1, borderColor: colors.outline },
  selected: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
