import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { SelectableSurface } from './SelectableSurface';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Also called when the selected option is pressed, so that an optional field can clear itself. */
  onChange: (value: Value) => void;
  hint?: string;
  error?: string | null;
}

export function SegmentedControl<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  hint,
  error,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="caption">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <SelectableSurface
              key={option.value}
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <AppText
                variant="label"
                align="center"
                color={isSelected ? colors.accentText : colors.textSecondary}
              >
                {option.label}
              </AppText>
            </SelectableSurface>
          );
        })}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderColor: colors.transparent,
    borderRadius: radius.badge,
  },
});
