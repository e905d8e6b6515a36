import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { artworkColors, colors } from '@/theme';

const PATHS = {
  seatPost: 'M124 34l9 32',
  steerer: 'M240 60l11 27',
  handlebar: 'M231 37l-4-10 11-5-13-6h-13',
  stays: 'M70 124l65-49M70 124l82 10',
  seatAndTopTubes: 'M131 59l21 75M135 76l99-30',
  fork: 'M250 84l16 38 4 2',
  downTube: 'M235 57l-83 77',
  headTube: 'M232 40l8 20',
  saddle: 'M108 28c6-3 12 0 18 1l15 1c2 2 0 3-3 3l-17 2c-6 0-14-2-13-7z',
  battery: 'M221 70l-38 35.3',
  batteryCells: 'M217.5 73.3l-32 29.7',
};

interface FrameProps {
  hasBattery: boolean;
}

export function Frame({ hasBattery }: FrameProps): ReactElement {
  return (
    <G>
      <G stroke={artworkColors.fitting} strokeWidth={4}>
        <Path d={PATHS.seatPost} />
        <Path d={PATHS.steerer} />
        <Path d={PATHS.handlebar} />
      </G>
      <G stroke={artworkColors.frame}>
        <Path d={PATHS.stays} strokeWidth={4} />
        <Path d={PATHS.seatAndTopTubes} strokeWidth={6} />
        <Path d={PATHS.fork} strokeWidth={6} />
        <Path d={PATHS.downTube} strokeWidth={hasBattery ? 13 : 7} />
        <Path d={PATHS.headTube} strokeWidth={9} />
      </G>
      <Path d={PATHS.saddle} fill={artworkColors.frame} />
      {hasBattery && (
        <G>
          <Path d={PATHS.battery} stroke={colors.accentSurface} strokeWidth={6.5} />
          <Path
            d={PATHS.batteryCells}
            stroke={colors.accent}
            strokeWidth={2.6}
            strokeDasharray="6.5 5.5"
          />
        </G>
      )}
    </G>
  );
}
