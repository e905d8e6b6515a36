import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  FieldMessage,
  RadioRow,
  SectionLabel,
  SegmentedControl,
} from '@/components/shared';
import type { MeasurementForm } from '@/hooks/useMeasurementForm';
import { spacing } from '@/theme';
import type { MeasuredPart } from '@/types/measurement';
import { LIMIT_PRESETS } from '@/utils/measurementLimits';
import { formatQuantity, getValueUnit } from '@/utils/measurements';
import { DecimalField } from './DecimalField';

const LIMIT_TEXTS: Record<MeasuredPart, { question: string; customSource: string }> = {
  chain: { question: 'How many cogs at the back?', customSource: 'From the chain’s maker' },
  brake_pads: { question: 'Who made the brake?', customSource: 'From the brake’s manual' },
  rotor: { question: 'Who made the rotor?', customSource: '“MIN TH”, printed on the rotor' },
};

const PAD_METHOD_OPTIONS = [
  { value: 'pad_lining', label: 'Lining only' },
  { value: 'pad_with_plate', label: 'With plate' },
] as const;

export function LimitFields({ form }: { form: MeasurementForm }): ReactElement {
  const { values, errors, updateValues } = form;
  const { question, customSource } = LIMIT_TEXTS[values.part];
  const unit = getValueUnit(values.part);
  const isCustom = values.preset === 'custom';

  function selectCustomLimit(): void {
    if (isCustom) return;
    // The method of a pad preset says nothing about another maker's figure.
    updateValues({ preset: 'custom', method: values.part === 'brake_pads' ? null : values.method });
  }

  return (
    <>
      <View style={styles.group}>
        <SectionLabel>Step 1 · Wear limit</SectionLabel>
        <AppText variant="heading">{question}</AppText>
        <View role="radiogroup" aria-label="Wear limit" style={styles.group}>
          {LIMIT_PRESETS[values.part].map((preset) => (
            <RadioRow
              key={preset.label}
              title={preset.label}
              subtitle={preset.description}
              trailing={
                <AppText variant="bodyMedium" isTabular>
                  {formatQuantity(preset.limitValue, unit)}
                </AppText>
              }
              isSelected={preset === values.preset}
              onPress={() => updateValues({ preset, method: preset.method ?? values.method })}
            />
          ))}
          <RadioRow
            title="Another figure"
            subtitle={customSource}
            isSelected={isCustom}
            onPress={selectCustomLimit}
          />
        </View>
        <FieldMessage
          error={errors.preset}
          hint="If the part or its manual gives a figure, use that."
        />
      </View>
      {isCustom && values.part === 'brake_pads' && (
        <SegmentedControl
          label="What does the figure include?"
          options={PAD_METHOD_OPTIONS}
          value={values.method}
          error={errors.method}
          onChange={(method) => updateValues({ method })}
        />
      )}
      {isCustom && (
        <DecimalField
          label={values.part === 'chain' ? 'Stretch limit' : 'Minimum thickness'}
          suffix={unit}
          value={values.limitText}
          error={errors.limitText}
          onChangeText={(limitText) => updateValues({ limitText })}
        />
      )}
      {isCustom && values.part === 'rotor' && (
        <DecimalField
          label="Thickness when new"
          hint="Measure one of the rotor’s arms, where the pads never touch."
          suffix={unit}
          value={values.nominalText}
          error={errors.nominalText}
          onChangeText={(nominalText) => updateValues({ nominalText })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
