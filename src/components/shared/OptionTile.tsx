import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, createGlow, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { PartGlyph, type PartGlyphName } from './PartGlyph';
import { SelectableSurface } from './SelectableSurface';

interface OptionTileProps {
  glyph: PartGlyphName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Smaller and centred, for four tiles in a row. */
  isCompact?: boolean;
  /** The parent grid sets the tile's width here. */
  style?: StyleProp<ViewStyle>;
}

export function OptionTile({
  glyph,
  label,
  isSelected,
  onPress,
  isCompact = false,
  style,
}: OptionTileProps): ReactElement {
  return (
    <SelectableSurface
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && !isCompact && styles.glow, style]}
    >
      <View style={isCompact ? styles.compactContent : styles.content}>
        <PartGlyph
          name={glyph}
          size={isCompact ? 32 : 40}
          color={isSelected ? colors.accentText : colors.textSecondary}
        />
        {isCompact ? (
          <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        ) : (
          <AppText variant="bodyMedium">{label}</AppText>
        )}
      </View>
    </SelectableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.card, backgroundColor: colors.card },
  glow: createGlow(),
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactContent: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
