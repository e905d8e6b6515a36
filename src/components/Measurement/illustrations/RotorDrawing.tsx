import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { createSpokesPath, getPointOnCircle } from '@/components/shared/geometry';
import { artworkColors, colors } from '@/theme';
import { DrawingLabel } from './DrawingLabel';

const center = { x: 76, y: 75 };
const TRACK_RADIUS = 50;
const ARMS_PATH = createSpokesPath({ center, innerRadius: 15, outerRadius: 44, count: 6 }, 38);
const MEASURING_POINTS = [0, 120, 240].map((angle) =>
  getPointOnCircle(center, TRACK_RADIUS, angle),
);

/** The worn track is thinner than the arm on its left and the outer edge on its right. */
const SECTION_PATH = 'M166 62h36l6 6h66l6-6h12v26h-12l-6-6h-66l-6 6h-36z';

export function RotorDrawing(): ReactElement {
  return (
    <>
      <G fill="none" stroke={artworkColors.fitting}>
        <Path d={ARMS_PATH} strokeWidth={6} />
        <Circle cx={center.x} cy={center.y} r={14} strokeWidth={8} />
        <Circle
          cx={center.x}
          cy={center.y}
          r={TRACK_RADIUS}
          stroke={artworkColors.frame}
          strokeWidth={16}
        />
        <Circle
          cx={center.x}
          cy={center.y}
          r={TRACK_RADIUS}
          stroke={colors.background}
          strokeWidth={4}
          strokeDasharray="0.1 12.99"
        />
      </G>
      {MEASURING_POINTS.map(({ x, y }) => (
        <Circle
          key={y}
          cx={x}
          cy={y}
          r={7}
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={2}
        />
      ))}
      <Path d="M138 75h24" stroke={colors.accent} strokeWidth={1.5} strokeDasharray="2 4" />
      <Path d={SECTION_PATH} fill={artworkColors.frame} />
      <G fill={colors.accentSurface} stroke={colors.accent} strokeWidth={2}>
        <Path d="M231 26H292a18 18 0 0 1 18 18v62a18 18 0 0 1-18 18H231v-16h63a6 6 0 0 0 6-6V48a6 6 0 0 0-6-6H231z" />
        <Rect x={235} y={42} width={12} height={25} fill={colors.accent} />
        <Rect x={235} y={83} width={12} height={25} fill={colors.accent} />
      </G>
      <DrawingLabel x={224} y={50} text="Worn track" anchor="end" isHighlighted />
      <DrawingLabel x={224} y={108} text="Edge on" anchor="end" />
    </>
  );
}
