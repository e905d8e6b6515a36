import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { createGearPath } from './geometry';

const SPROCKET_PATH = createGearPath({
  center: { x: 32, y: 32 },
  innerRadius: 25,
  outerRadius: 29.5,
  count: 16,
});

interface LogoProps {
  size?: number;
}

export function Logo({ size = 40 }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={SPROCKET_PATH}
          fill={colors.accentSurface}
          stroke={colors.accent}
          strokeWidth={3}
        />
        <Path
          d="M15 33h9l4-11 7 21 4-10h10"
          fill="none"
          stroke={colors.accentText}
          strokeWidth={3.6}
        />
      </G>
    </Svg>
  );
}
