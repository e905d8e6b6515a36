import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Callout, NoteField, RadioRow } from '@/components/shared';
import type { ServiceRecordForm } from '@/hooks/useServiceRecordForm';
import { spacing } from '@/theme';
import type { ServiceAction } from '@/types/api';
import { SERVICE_ACTION_LABELS } from '@/utils/labels';
import { DayField } from './DayField';

const SERVICE_ACTION_OPTIONS: { value: ServiceAction; description: string }[] = [
  { value: 'replaced', description: 'A new part. Its wear starts again from zero.' },
  { value: 'serviced', description: 'Cleaned, adjusted or repaired.' },
  { value: 'shop_checked', description: 'A mechanic says it’s fine to ride.' },
];

export function ServiceRecordFields({ form }: { form: ServiceRecordForm }): ReactElement {
  const { bannerOutcome } = form;

  return (
    <>
      <AppText variant="title" role="heading">
        What was done?
      </AppText>
      <View role="radiogroup" aria-label="What was done" style={styles.options}>
        {SERVICE_ACTION_OPTIONS.map(({ value, description }) => (
          <RadioRow
            key={value}
            title={SERVICE_ACTION_LABELS[value]}
            subtitle={description}
            isSelected={value === form.serviceAction}
            onPress={() => form.setServiceAction(value)}
          />
        ))}
      </View>
      {bannerOutcome && (
        <View aria-live="polite">
          <Callout
            tone={bannerOutcome.isCleared ? 'good' : 'watch'}
            title={
              bannerOutcome.isCleared
                ? 'This clears “Do not ride”'
                : 'This won’t clear “Do not ride”'
            }
            message={bannerOutcome.explanation}
          />
        </View>
      )}
      <DayField label="When" value={form.day} onChange={form.setDay} />
      <NoteField
        placeholder="Parts used, cost, mileage"
        value={form.note}
        onChangeText={form.setNote}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
