import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import {
  type Color,
  colors,
  DISABLED_OPACITY,
  radius,
  sizes,
  spacing,
  toneColors,
  withAlpha,
} from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'filled' | 'outlined' | 'accent-outlined' | 'text' | 'destructive';

const PALETTES: Record<ButtonVariant, { background: Color; border: Color; label: Color }> = {
  filled: { background: colors.accent, border: colors.accent, label: colors.onAccent },
  outlined: { background: colors.transparent, border: colors.outline, label: colors.text },
  'accent-outlined': {
    background: colors.transparent,
    border: colors.accent,
    label: colors.accentText,
  },
  text: { background: colors.transparent, border: colors.transparent, label: colors.accentText },
  destructive: {
    background: toneColors.danger.background,
    border: colors.danger,
    label: colors.danger,
  },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one filled button. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** Spoken name, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's Button truncates its label to one line, which loses words at large text sizes.
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isPending = false,
  isDisabled = false,
  'aria-label': spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = PALETTES[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={spokenLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      rippleColor={withAlpha(palette.label, 0.16)}
      style={[
        styles.button,
        { backgroundColor: palette.background, borderColor: palette.border },
        variant === 'text' && styles.textButton,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {isPending && <Spinner color={palette.label} />}
        {icon && !isPending && <Icon name={icon} color={palette.label} />}
        <AppText
          variant={variant === 'filled' ? 'bodyStrong' : 'bodyMedium'}
          color={palette.label}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  textButton: { minHeight: sizes.touchTarget },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
});
