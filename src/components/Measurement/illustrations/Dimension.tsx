import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '@/theme';

interface DimensionProps {
  x: number;
  top: number;
  bottom: number;
  isHighlighted: boolean;
}

/** A vertical dimension line with an arrowhead and a stop at each end. */
export function Dimension({ x, top, bottom, isHighlighted }: DimensionProps): ReactElement {
  return (
    <Path
      d={`M${x} ${top}V${bottom}M${x - 9} ${top}h18M${x - 9} ${bottom}h18M${x - 4} ${top + 6}l4-5 4 5M${x - 4} ${bottom - 6}l4 5 4-5`}
      fill="none"
      stroke={isHighlighted ? colors.accentText : colors.unscanned}
      strokeWidth={1.5}
    />
  );
}
