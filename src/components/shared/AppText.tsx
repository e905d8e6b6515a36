import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { type Color, colors, type TextVariant, typography } from '@/theme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  /** Defaults to `colors.textSecondary` for caption and overline, otherwise to `colors.text`. */
  color?: Color;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for timers, counters and columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isSecondary = variant === 'caption' || variant === 'overline';
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;

  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? defaultColor, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
