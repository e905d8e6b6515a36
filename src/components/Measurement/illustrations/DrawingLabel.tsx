import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';
import { colors, fontFamilies } from '@/theme';

interface DrawingLabelProps {
  x: number;
  y: number;
  text: string;
  isHighlighted?: boolean;
  anchor?: TextAnchor;
}

export function DrawingLabel({
  x,
  y,
  text,
  isHighlighted = false,
  anchor = 'middle',
}: DrawingLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamilies.medium}
      fontSize={12}
      fill={isHighlighted ? colors.accentText : colors.textSecondary}
    >
      {text}
    </Text>
  );
}
