import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { artworkColors, colors } from '@/theme';

/** Joins the pins at x = 0 and x = 30. */
const PLATE_PATH =
  'M0-10C7-10 9-6 15-6S23-10 30-10a10 10 0 0 1 0 20C23 10 21 6 15 6S7 10 0 10a10 10 0 0 1 0-20z';
const PLATE_PITCH = 30;

interface ChainRunProps {
  /** The centre of the first pin. */
  x: number;
  y: number;
  pitch: number;
  /** A full link is one outer and one inner plate. */
  linkCount: number;
}

export function ChainRun({ x, y, pitch, linkCount }: ChainRunProps): ReactElement {
  const linkOffsets = Array.from({ length: linkCount }, (_, index) => index * 2 * PLATE_PITCH);

  return (
    <G transform={`translate(${x} ${y}) scale(${pitch / PLATE_PITCH})`}>
      {linkOffsets.map((offset) => (
        <Path
          key={offset}
          d={PLATE_PATH}
          transform={`translate(${offset + PLATE_PITCH} 0)`}
          fill={artworkColors.fitting}
        />
      ))}
      {linkOffsets.map((offset) => (
        <G key={offset} transform={`translate(${offset} 0)`}>
          <Path
            d={PLATE_PATH}
            fill={artworkColors.frame}
            stroke={colors.background}
            strokeWidth={1.5}
          />
          <Circle r={3.5} fill={artworkColors.rim} />
          <Circle cx={PLATE_PITCH} r={3.5} fill={artworkColors.rim} />
        </G>
      ))}
    </G>
  );
}
