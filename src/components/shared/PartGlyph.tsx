import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type Color, colors } from '@/theme';

import { createGearPath, createSpokesPath } from './geometry';

export type PartGlyphName =
  | 'chain'
  | 'belt'
  | 'brake_pads'
  | 'tire'
  | 'rotor'
  | 'cassette'
  | 'drivetrain'
  | 'motor'
  | 'other';

const center = { x: 16, y: 16 };

const GLYPHS: Record<PartGlyphName, ReactElement> = {
  chain: (
    <G transform="rotate(-35 16 16)">
      <Path d="M8 10.5c3.5 0 5 2.3 8 2.3s4.5-2.3 8-2.3a5.5 5.5 0 0 1 0 11c-3.5 0-5-2.3-8-2.3s-4.5 2.3-8 2.3a5.5 5.5 0 0 1 0-11z" />
      <Circle cx={8} cy={16} r={2} />
      <Circle cx={24} cy={16} r={2} />
    </G>
  ),
  belt: (
    <G transform="rotate(-35 16 16)">
      <Path d="M5.7 11.1L20.6 8.1a8 8 0 1 1 0 15.8L5.7 20.9a5 5 0 0 1 0-9.8z" />
      <Circle cx={6.7} cy={16} r={1.8} />
      <Circle cx={22} cy={16} r={4.5} />
    </G>
  ),
  brake_pads: (
    <G>
      <Path d="M4 16c0-2 1-3 3-3.5l5-1V8a4 4 0 0 1 8 0v3.5l5 1c2 .5 3 1.5 3 3.5v8c0 2-1.5 3-3.5 2.6a42 42 0 0 0-17 0C5.5 27 4 26 4 24z" />
      <Circle cx={16} cy={8.2} r={1.2} />
      <Path d="M8 17a34 34 0 0 1 16 0v5.2a44 44 0 0 0-16 0zM16 16.2v5.2" />
    </G>
  ),
  tire: (
    <G>
      <Circle
        cx={16}
        cy={16}
        r={13.4}
        strokeWidth={1.8}
        strokeLinecap="butt"
        strokeDasharray="2.4 1.108"
      />
      <Circle cx={16} cy={16} r={11.8} strokeWidth={2} />
      <Circle cx={16} cy={16} r={9} strokeWidth={0.9} />
      <Path
        d={createSpokesPath({ center, innerRadius: 1.6, outerRadius: 9, count: 8 })}
        strokeWidth={0.9}
      />
      <Circle cx={16} cy={16} r={1.5} />
    </G>
  ),
  rotor: (
    <G>
      <Circle cx={16} cy={16} r={13.5} />
      <Circle cx={16} cy={16} r={11} strokeDasharray="0.1 4.22" />
      <Circle cx={16} cy={16} r={8.5} />
      <Circle cx={16} cy={16} r={3} />
      <Path d={createSpokesPath({ center, innerRadius: 3, outerRadius: 8.5, count: 6 }, 40)} />
    </G>
  ),
  cassette: (
    <G>
      <Path d={createGearPath({ center, innerRadius: 11.6, outerRadius: 14, count: 14 })} />
      <Path d={createGearPath({ center, innerRadius: 6.4, outerRadius: 8.4, count: 9 })} />
      <Circle cx={16} cy={16} r={2.6} />
    </G>
  ),
  drivetrain: (
    <G>
      <Path
        d={createGearPath({
          center: { x: 21, y: 15 },
          innerRadius: 6.6,
          outerRadius: 8.6,
          count: 10,
        })}
      />
      <Circle cx={6} cy={15} r={3.4} />
      <Path d="M5.3 11.6L19 6.6M5.3 18.4L19 23.4M21 15l4 12M22 27.5h6" />
    </G>
  ),
  motor: (
    <G>
      <Circle cx={16} cy={16} r={13} />
      <Path d="M17.5 8L11 17.5h4.5L14.5 24 21 14.5h-4.5z" />
    </G>
  ),
  other: (
    <G>
      <Circle cx={16} cy={16} r={13} />
      <Path d="M10 16h.1M16 16h.1M22 16h.1" strokeWidth={2.8} />
    </G>
  ),
};

interface PartGlyphProps {
  name: PartGlyphName;
  size?: number;
  color?: Color;
}

export function PartGlyph({
  name,
  size = 32,
  color = colors.textSecondary,
}: PartGlyphProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <G fill="none" stroke={color} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        {GLYPHS[name]}
      </G>
    </Svg>
  );
}
