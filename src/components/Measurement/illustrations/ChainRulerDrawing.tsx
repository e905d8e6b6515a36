import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/theme';
import { NEW_CHAIN_LENGTH_MM } from '@/utils/measurementLimits';
import { ChainRun } from './ChainRun';
import { DrawingLabel } from './DrawingLabel';

const LINK_COUNT = 12;
const PITCH = 11.5;
const CHAIN_Y = 72;
const START_X = 22;
const END_X = START_X + LINK_COUNT * 2 * PITCH;

function getRulerX(lengthMm: number): number {
  return START_X + (lengthMm / NEW_CHAIN_LENGTH_MM) * (END_X - START_X);
}

const TICKS_PATH = Array.from(
  { length: 32 },
  (_, index) => `M${getRulerX(index * 10)} 86v${index % 5 === 0 ? 12 : 6}`,
).join('');

export function ChainRulerDrawing(): ReactElement {
  return (
    <>
      <ChainRun x={START_X - 2 * PITCH} y={CHAIN_Y} pitch={PITCH} linkCount={LINK_COUNT + 2} />
      <Rect
        x={12}
        y={86}
        width={320}
        height={36}
        rx={4}
        fill={colors.accentSurface}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Path d={TICKS_PATH} stroke={colors.accent} />
      {[0, 100, 200, 300].map((lengthMm) => (
        <DrawingLabel key={lengthMm} x={getRulerX(lengthMm)} y={114} text={String(lengthMm)} />
      ))}
      {Array.from({ length: LINK_COUNT }, (_, index) => (
        <DrawingLabel
          key={index}
          x={START_X + (index * 2 + 1) * PITCH}
          y={60}
          text={String(index + 1)}
        />
      ))}
      <G fill="none" stroke={colors.accentText} strokeWidth={1.5}>
        <Path d={`M${START_X} 86V36H${END_X}V86`} />
        <Circle cx={START_X} cy={CHAIN_Y} r={6} />
        <Circle cx={END_X} cy={CHAIN_Y} r={6} />
      </G>
      <DrawingLabel x={160} y={27} text="12 links, pin centre to pin centre" isHighlighted />
    </>
  );
}
