import type { ViewStyle } from 'react-native';

import { type Color, colors, withAlpha } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;

export const radius = { badge: 6, control: 8, card: 10, modal: 14, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 50, appBar: 56 } as const;

export const durationsMs = { short: 150, medium: 250, long: 400 } as const;

export const DISABLED_OPACITY = 0.45;

/** For a toast or a menu, which lies above the screen without a backdrop. */
export const FLOATING_SHADOW = `0 8px 24px ${withAlpha(colors.black, 0.45)}`;

export function createGlow(color: Color = colors.accent): ViewStyle {
  return { borderColor: color, boxShadow: `0 0 16px ${withAlpha(color, 0.35)}` };
}
