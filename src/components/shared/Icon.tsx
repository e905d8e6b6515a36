import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { type Color, colors, ICON_FONT_FAMILY } from '@/theme';
import iconCodePoints from '@/theme/iconCodePoints.json';

/** The font holds only the icons in use. Add one with `npm run add-icons -- <name>`. */
export type IconName = keyof typeof iconCodePoints;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {String.fromCodePoint(iconCodePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT_FAMILY, userSelect: 'none' },
});
