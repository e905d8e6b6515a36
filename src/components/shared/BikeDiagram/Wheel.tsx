import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { artworkColors, type Color, colors } from '@/theme';

import { createSpokesPath, type Point } from '../geometry';

interface WheelProps {
  center: Point;
  hasRotor: boolean;
  tireColor?: Color;
  rotorColor?: Color;
}

export function Wheel({
  center,
  hasRotor,
  tireColor = colors.unscanned,
  rotorColor = colors.unscanned,
}: WheelProps): ReactElement {
  return (
    <G>
      <Path
        d={createSpokesPath({ center, innerRadius: 3, outerRadius: 50, count: 18 }, 28)}
        stroke={artworkColors.spoke}
        strokeWidth={0.8}
      />
      <Circle cx={center.x} cy={center.y} r={51} stroke={artworkColors.rim} strokeWidth={3} />
      <Circle cx={center.x} cy={center.y} r={57} stroke={tireColor} strokeWidth={5.5} />
      {hasRotor && (
        <G stroke={rotorColor}>
          <Circle cx={center.x} cy={center.y} r={21} strokeWidth={3.6} />
          <Path
            d={createSpokesPath({ center, innerRadius: 4, outerRadius: 20, count: 6 }, 34)}
            strokeWidth={1.5}
          />
        </G>
      )}
    </G>
  );
}
