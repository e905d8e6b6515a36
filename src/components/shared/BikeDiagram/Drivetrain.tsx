import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { artworkColors, type Color, colors } from '@/theme';

import { createGearPath } from '../geometry';
import { BOTTOM_BRACKET, REAR_AXLE } from './bikeLayout';

const PATHS = {
  chainring: createGearPath({
    center: BOTTOM_BRACKET,
    innerRadius: 11,
    outerRadius: 13.5,
    count: 18,
  }),
  cassette: createGearPath({ center: REAR_AXLE, innerRadius: 9.5, outerRadius: 12.5, count: 14 }),
  chain:
    'M70 112.5l83 7.5a14 14 0 0 1-1 28l-70 7a4.5 4.5 0 0 1-4-7l2-4c2-5-3-8-10-8.5a11.5 11.5 0 0 1 0-23z',
  belt: 'M70.5 115l82.5 5a14 14 0 0 1-3.5 27.8L68.4 132.9A9 9 0 0 1 70.5 115z',
  crank: 'M152 134l13 24M158 159h15',
};

interface DrivetrainProps {
  hasBelt: boolean;
  chainColor?: Color;
  cassetteColor?: Color;
}

export function Drivetrain({
  hasBelt,
  chainColor = colors.unscanned,
  cassetteColor = colors.unscanned,
}: DrivetrainProps): ReactElement {
  return (
    <G>
      <Path d={PATHS.chainring} fill={artworkColors.fitting} />
      {hasBelt ? (
        <G>
          <Circle cx={REAR_AXLE.x} cy={REAR_AXLE.y} r={7} fill={artworkColors.fitting} />
          <Path d={PATHS.belt} stroke={chainColor} strokeWidth={3} />
        </G>
      ) : (
        <G>
          <Path d={PATHS.chain} stroke={chainColor} strokeWidth={3} strokeDasharray="2.2 3.4" />
          <Path d={PATHS.cassette} fill={cassetteColor} stroke={colors.card} strokeWidth={0.8} />
        </G>
      )}
      <Path d={PATHS.crank} stroke={artworkColors.axle} strokeWidth={4} />
      <Circle cx={BOTTOM_BRACKET.x} cy={BOTTOM_BRACKET.y} r={4} fill={artworkColors.axle} />
    </G>
  );
}
