import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, DISABLED_OPACITY } from '@/theme';

interface SelectableSurfaceProps {
  children: ReactElement;
  onPress: () => void;
  /** When given, the surface has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Spoken name. Defaults to the text of `children`. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function SelectableSurface({
  children,
  onPress,
  isSelected,
  isDisabled = false,
  label,
  style,
}: SelectableSurfaceProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.surface, style, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {children}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 1, borderColor: colors.outline },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  disabled: { opacity: DISABLED_OPACITY },
});
