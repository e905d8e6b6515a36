import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { colors, fontFamilies, typography } from '@/theme';

export function ChartLabel(props: TextProps): ReactElement {
  return (
    <Text
      fill={colors.textSecondary}
      fontFamily={fontFamilies.regular}
      fontSize={typography.badge.fontSize}
      {...props}
    />
  );
}
