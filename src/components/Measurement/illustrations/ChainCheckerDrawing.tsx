import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '@/theme';
import { ChainRun } from './ChainRun';
import { DrawingLabel } from './DrawingLabel';

const CHECKER_PATH =
  'M62 40H262a12 12 0 0 1 12 12V108l-5 6-5-6V74a8 8 0 0 0-8-8H78a8 8 0 0 0-8 8v30c0 9-5 12-14 11l4-9V78c0-6-10-8-10-18V52a12 12 0 0 1 12-12z';

export function ChainCheckerDrawing(): ReactElement {
  return (
    <>
      <Path d={CHECKER_PATH} fill={colors.accentSurface} stroke={colors.accent} strokeWidth={2} />
      <Circle
        cx={66}
        cy={53}
        r={4}
        fill={colors.background}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Path d="M110 53H210" stroke={colors.accent} strokeWidth={1.5} strokeOpacity={0.5} />
      <DrawingLabel x={248} y={57} text="0.5" isHighlighted />
      <ChainRun x={-20} y={96} pitch={34} linkCount={6} />
      <Path d="M269 14V32m-5-5 5 5 5-5" fill="none" stroke={colors.accentText} strokeWidth={2} />
      <DrawingLabel x={64} y={134} text="Hook in" />
      <DrawingLabel x={306} y={134} text="Does the tip drop in?" anchor="end" isHighlighted />
    </>
  );
}
