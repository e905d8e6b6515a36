import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, radius, sizes, spacing, typography, withAlpha } from '@/theme';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter such as "8/40". Unlike `maxLength`, it does not truncate the input. */
  counterLimit?: number;
  /** Masks the input and adds a "Show password" button. */
  isPassword?: boolean;
  /** A unit shown after the input, such as "mm". */
  suffix?: string;
  /** Applies to the whole field, label included. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  error,
  hint,
  counterLimit,
  isPassword = false,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        {counterLimit !== undefined && (
          <AppText
            variant="caption"
            isTabular
            color={value.length > counterLimit ? colors.danger : colors.textSecondary}
          >
            {value.length}/{counterLimit}
          </AppText>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? (
          <AppText color={colors.textSecondary} style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color={colors.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${withAlpha(colors.accent, 0.25)}` },
  invalid: { borderColor: colors.danger },
  // A lineHeight misaligns single-line input on iOS, so only the family and size are set.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
  revealButton: { marginRight: spacing.xs },
});
