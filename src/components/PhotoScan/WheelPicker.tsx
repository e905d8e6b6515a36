import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, RadioRow } from '@/components/shared';
import { spacing } from '@/theme';
import type { WheelPosition } from '@/types/api';
import { WHEEL_OPTIONS } from '@/utils/labels';

interface WheelPickerProps {
  value: WheelPosition | null;
  error: string | null;
  onChange: (wheelPosition: WheelPosition) => void;
}

export function WheelPicker({ value, error, onChange }: WheelPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Wheel" style={styles.field}>
      <FieldMessage error={error} hint="Which wheel?" />
      <View style={styles.options}>
        {WHEEL_OPTIONS.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1 },
});
