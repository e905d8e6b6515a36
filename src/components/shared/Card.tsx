import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, createGlow, radius, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Accent outline and glow, for at most one element on a screen. */
  hasGlow?: boolean;
  /** Removes the padding and gap and clips the children, for `ListRow`s or a full-width image. */
  isFlush?: boolean;
}

export function Card({
  hasGlow = false,
  isFlush = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.card, isFlush ? styles.flush : styles.padded, hasGlow && styles.glow, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
  glow: createGlow(),
});
