export type Color = `#${string}`;

export const colors = {
  background: '#161826',
  card: '#232532',
  inset: '#1f2130',
  outline: '#3f424d',
  divider: '#31333f',
  backdrop: '#05060cb8',
  accent: '#9184d9',
  onAccent: '#12131f',
  accentSurface: '#2b2741',
  accentText: '#d2cefd',
  text: '#e9e9ed',
  textSecondary: '#9fa3b6',
  good: '#7cbf8e',
  watch: '#d8a657',
  danger: '#ea8a80',
  unsafe: '#b3261e',
  unscanned: '#5b5f73',
  white: '#ffffff',
  black: '#000000',
  transparent: '#00000000',
} as const satisfies Record<string, Color>;

export const artworkColors = {
  frame: '#b9bcd0',
  fitting: '#7d8197',
  axle: '#d9dbe8',
  rim: '#4a4e62',
  spoke: '#3a3d4f',
} as const satisfies Record<string, Color>;

/** `color` must be opaque (`#rrggbb`); `alpha` is from 0 to 1. */
export function withAlpha(color: Color, alpha: number): Color {
  const alphaByte = Math.round(alpha * 255);
  return `${color}${alphaByte.toString(16).padStart(2, '0')}`;
}

export type Tone = 'neutral' | 'accent' | 'good' | 'watch' | 'danger';

interface ToneColors {
  /** Icons, bars and strokes. */
  foreground: Color;
  /** Has a contrast of at least 4.5:1 on `background`. */
  text: Color;
  background: Color;
  border: Color;
}

function createToneColors(foreground: Color, text: Color = foreground): ToneColors {
  return {
    foreground,
    text,
    background: withAlpha(foreground, 0.15),
    border: withAlpha(foreground, 0.35),
  };
}

export const toneColors: Record<Tone, ToneColors> = {
  neutral: createToneColors(colors.textSecondary),
  accent: createToneColors(colors.accent, colors.accentText),
  good: createToneColors(colors.good),
  watch: createToneColors(colors.watch),
  danger: createToneColors(colors.danger),
};
