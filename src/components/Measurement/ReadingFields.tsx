import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout, Card, NumberedList, SectionLabel, SegmentedControl } from '@/components/shared';
import type { MeasurementForm } from '@/hooks/useMeasurementForm';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';
import { getReadingHint, getReadingUnit, isReadingAmbiguous } from '@/utils/measurementForm';
import { DecimalField } from './DecimalField';
import { MethodIllustration } from './illustrations/MethodIllustration';
import { getMethodInstructions } from './methodInstructions';
import { CHAIN_METHOD_OPTIONS, PAD_METHOD_OPTIONS } from './methodOptions';

interface ReadingFieldsProps {
  form: MeasurementForm;
  mayHaveMotor: boolean;
}

export function ReadingFields({ form, mayHaveMotor }: ReadingFieldsProps): ReactElement {
  const navigation = useRootNavigation();
  const { values, errors, updateValues } = form;
  const { readingLabel, steps } = getMethodInstructions(values.method);

  return (
    <View style={styles.group}>
      <SectionLabel>Step 2 · Measure</SectionLabel>
      {mayHaveMotor && (
        <Callout
          tone="watch"
          message="Switch off the bike and remove the battery first. If it’s hot or swollen, keep away."
          onPress={() => navigation.navigate('BatterySafety')}
        />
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
          options={PAD_METHOD_OPTIONS}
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
