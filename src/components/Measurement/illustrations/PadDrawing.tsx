import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { artworkColors, colors } from '@/theme';
import type { PadMethod } from '@/types/measurement';
import { Dimension } from './Dimension';
import { DrawingLabel } from './DrawingLabel';

const LINING_TOP = 48;
const PLATE_TOP = 78;
const PLATE_BOTTOM = 102;

const LINING_PATH = `M52 ${PLATE_TOP}V${LINING_TOP + 8}l8-8h56v16h8v-16h56l8 8V${PLATE_TOP}z`;
const LINING_GRAIN_PATH =
  'M66 60h.1M78 69h.1M88 57h.1M100 67h.1M108 56h.1M120 72h.1M134 58h.1M144 69h.1M156 57h.1M166 67h.1M176 59h.1';

interface PadDrawingProps {
  /** Null shows both dimensions. */
  method: PadMethod | null;
}

/** A pad seen edge on. The layers that count are violet. */
export function PadDrawing({ method }: PadDrawingProps): ReactElement {
  const isPlateIncluded = method === 'pad_with_plate';

  return (
    <>
      <Rect
        x={28}
        y={PLATE_TOP}
        width={184}
        height={PLATE_BOTTOM - PLATE_TOP}
        rx={4}
        fill={isPlateIncluded ? colors.accentSurface : artworkColors.rim}
        stroke={isPlateIncluded ? colors.accent : artworkColors.fitting}
        strokeWidth={2}
      />
      <Path d={LINING_PATH} fill={colors.accentSurface} stroke={colors.accent} strokeWidth={2} />
      <Path d={LINING_GRAIN_PATH} stroke={colors.accent} strokeWidth={2.5} />
      <Path d="M88 32v16M88 102v16" stroke={artworkColors.fitting} />
      <DrawingLabel x={88} y={26} text="Lining" />
      <DrawingLabel x={88} y={132} text="Backing plate" />
      {method !== 'pad_with_plate' && (
        <>
          <Dimension x={230} top={LINING_TOP} bottom={PLATE_TOP} isHighlighted={method !== null} />
          <DrawingLabel x={230} y={36} text="Lining only" isHighlighted={method !== null} />
        </>
      )}
      {method !== 'pad_lining' && (
        <>
          <Dimension
            x={isPlateIncluded ? 240 : 270}
            top={LINING_TOP}
            bottom={PLATE_BOTTOM}
            isHighlighted={isPlateIncluded}
          />
          <DrawingLabel
            x={isPlateIncluded ? 240 : 270}
            y={122}
            text="With plate"
            isHighlighted={isPlateIncluded}
          />
        </>
      )}
    </>
  );
}
