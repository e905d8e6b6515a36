import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BatteryWarning } from '@/components/BatterySafety/BatteryWarning';
import { Card, NumberedList, SectionLabel, SegmentedControl } from '@/components/shared';
import type { MeasurementForm } from '@/hooks/useMeasurementForm';
import { spacing } from '@/theme';
import { getReadingHint, getReadingUnit, isReadingAmbiguous } from '@/utils/measurementForm';
import { DecimalField } from './DecimalField';
import { MethodIllustration } from './illustrations/MethodIllustration';
import { getMethodInstructions } from './methodInstructions';

const CHAIN_METHOD_OPTIONS = [
  { value: 'chain_checker', label: 'Chain checker' },
  { value: 'chain_ruler', label: 'Ruler' },
] as const;

const READING_METHOD_OPTIONS = [
  { value: 'pad_lining', label: 'Just the lining' },
  { value: 'pad_with_plate', label: 'Lining and plate' },
] as const;

interface ReadingFieldsProps {
  form: MeasurementForm;
  mayHaveMotor: boolean;
}

export function ReadingFields({ form, mayHaveMotor }: ReadingFieldsProps): ReactElement {
  const { values, errors, updateValues } = form;
  const { readingLabel, steps } = getMethodInstructions(values.method);

  return (
    <View style={styles.group}>
      <SectionLabel>Step 2 · Measure</SectionLabel>
      {mayHaveMotor && (
        <BatteryWarning message="If the battery is hot or swollen, keep away. Otherwise switch off the bike and remove the battery first." />
      )}
      {values.part === 'chain' && (
        <SegmentedControl
          label="Tool"
          isLabelHidden
          options={CHAIN_METHOD_OPTIONS}
          value={values.method}
          onChange={(method) => updateValues({ method })}
        />
      )}
      <Card isFlush>
        <MethodIllustration method={values.method} />
        <View style={styles.steps}>
          <NumberedList items={steps} />
        </View>
      </Card>
      <DecimalField
        label={readingLabel}
        suffix={getReadingUnit(values)}
        value={values.readingText}
        hint={getReadingHint(values)}
        error={errors.readingText}
        onChangeText={(readingText) => updateValues({ readingText, readingMethod: null })}
      />
      {isReadingAmbiguous(values) && (
        <SegmentedControl
          label="What did you measure?"
          options={READING_METHOD_OPTIONS}
          value={values.readingMethod}
          hint="The metal plate alone is about as thick as a new lining."
          error={errors.readingMethod}
          onChange={(readingMethod) => updateValues({ readingMethod })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  steps: { padding: spacing.lg },
});
