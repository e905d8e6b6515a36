import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, createGlow, DISABLED_OPACITY, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { PartGlyph, type PartGlyphName } from './PartGlyph';
import { selectionStyles } from './selectionStyles';

interface OptionTileProps {
  glyph: PartGlyphName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Smaller and centred, for four tiles in a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** The parent grid sets the tile's width here. */
  style?: StyleProp<ViewStyle>;
}

export function OptionTile({
  glyph,
  label,
  isSelected,
  onPress,
  isCompact = false,
  isDisabled = false,
  style,
}: OptionTileProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected ? selectionStyles.selected : selectionStyles.unselected,
        isSelected && !isCompact && styles.glow,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={isCompact ? styles.compactContent : styles.content}>
        <PartGlyph
          name={glyph}
          size={isCompact ? 32 : 40}
          color={isSelected ? colors.accentText : colors.textSecondary}
        />
        <AppText variant={isCompact ? 'badge' : 'bodyMedium'} align={isCompact ? 'center' : 'left'}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.card, backgroundColor: colors.card },
  glow: createGlow(),
  disabled: { opacity: DISABLED_OPACITY },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactContent: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
