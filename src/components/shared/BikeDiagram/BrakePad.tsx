import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { type Color, colors } from '@/theme';

import { getPointOnCircle, type Point } from '../geometry';

interface BrakePadProps {
  axle: Point;
  /** Distance from `axle` to the rotor or rim that the pad grips. */
  radius: number;
  angleDegrees: number;
  color?: Color;
}

export function BrakePad({
  axle,
  radius,
  angleDegrees,
  color = colors.unscanned,
}: BrakePadProps): ReactElement {
  const { x, y } = getPointOnCircle(axle, radius, angleDegrees);

  return (
    <Rect
      x={x - 5}
      y={y - 9}
      width={10}
      height={18}
      rx={4}
      transform={`rotate(${angleDegrees} ${x} ${y})`}
      fill={color}
      stroke={colors.card}
      strokeWidth={1.5}
    />
  );
}
