import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionTile, SegmentedControl } from '@/components/shared';
import type { MeasurementForm } from '@/hooks/useMeasurementForm';
import { spacing } from '@/theme';
import type { Bike } from '@/types/api';
import type { MeasuredPart } from '@/types/measurement';
import { WHEEL_OPTIONS } from '@/utils/labels';
import { toMeasuredPart } from '@/utils/measurements';
import { getMeasurablePartIds, getPartFields } from '@/utils/parts';

const PART_LABELS: Record<MeasuredPart, string> = {
  chain: 'Chain',
  brake_pads: 'Disc pads',
  rotor: 'Rotor',
};

interface PartPickerProps {
  bike: Bike;
  form: MeasurementForm;
}

export function PartPicker({ bike, form }: PartPickerProps): ReactElement {
  const parts = new Set(
    getMeasurablePartIds(bike).map((partId) => toMeasuredPart(getPartFields(partId)).part),
  );

  return (
    <>
      <View role="radiogroup" aria-label="Part" style={styles.row}>
        {[...parts].map((part) => (
          <OptionTile
            key={part}
            isCompact
            glyph={part}
            label={PART_LABELS[part]}
            isSelected={part === form.values.part}
            onPress={() => form.selectPart(part)}
            style={styles.tile}
          />
        ))}
      </View>
      {form.values.part !== 'chain' && (
        <SegmentedControl
          label="Which wheel?"
          options={WHEEL_OPTIONS}
          value={form.values.wheelPosition}
          error={form.errors.wheelPosition}
          onChange={(wheelPosition) => form.updateValues({ wheelPosition })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
