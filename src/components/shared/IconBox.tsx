import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createGlow, type Tone, toneColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PartGlyph, type PartGlyphName } from './PartGlyph';

interface IconBoxProps {
  icon?: IconName;
  /** A bike part, drawn instead of `icon`. */
  glyph?: PartGlyphName;
  tone?: Tone;
  size?: number;
  hasGlow?: boolean;
}

export function IconBox({
  icon,
  glyph,
  tone = 'accent',
  size = 40,
  hasGlow = false,
}: IconBoxProps): ReactElement {
  const { foreground, background } = toneColors[tone];

  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: background },
        hasGlow && [styles.outlined, createGlow(foreground)],
      ]}
    >
      {glyph && <PartGlyph name={glyph} size={size * 0.7} color={foreground} />}
      {icon && !glyph && <Icon name={icon} size={size / 2} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1 },
});
