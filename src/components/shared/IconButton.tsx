import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Color, colors, DISABLED_OPACITY, radius, sizes, withAlpha } from '@/theme';

import { Icon, type IconName } from './Icon';

type IconButtonVariant = 'plain' | 'filled' | 'overlay';

const PALETTES: Record<IconButtonVariant, { background: Color; icon: Color }> = {
  plain: { background: colors.transparent, icon: colors.text },
  filled: { background: colors.accent, icon: colors.onAccent },
  overlay: { background: withAlpha(colors.black, 0.6), icon: colors.white },
};

interface IconButtonProps {
  icon: IconName;
  /** Spoken name of the action. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use on top of a photo or the camera. */
  variant?: IconButtonVariant;
  color?: Color;
  /** Diameter of the button. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = sizes.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const palette = PALETTES[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: palette.background },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color ?? palette.icon} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
