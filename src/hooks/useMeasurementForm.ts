import { useState } from 'react';
import { Keyboard } from 'react-native';
import type {
  MeasuredPart,
  MeasurementFormErrors,
  MeasurementFormValues,
} from '@/types/measurement';
import type { PartId } from '@/types/part';
import { getErrorMessage } from '@/utils/errorMessages';
import { createMeasurementFormValues, parseMeasurementForm } from '@/utils/measurementForm';
import { toMeasuredPart } from '@/utils/measurements';
import { getPartFields } from '@/utils/parts';
import { useEnqueueScan } from './useScanQueue';

export interface MeasurementForm {
  values: MeasurementFormValues;
  /** Empty until the first submission. */
  errors: MeasurementFormErrors;
  saveError: string | null;
  hasTypedText: boolean;
  isPending: boolean;
  selectPart: (part: MeasuredPart) => void;
  updateValues: (update: Partial<MeasurementFormValues>) => void;
  submit: (onQueued: (scanId: string) => void) => void;
}

export function useMeasurementForm(bikeId: string, initialPartId: PartId): MeasurementForm {
  const enqueueScan = useEnqueueScan();
  const initialPart = toMeasuredPart(getPartFields(initialPartId));
  const [part, setPart] = useState(initialPart.part);
  // Each part keeps its own values, so looking at another one loses nothing.
  const [valuesByPart, setValuesByPart] = useState(() => ({
    chain: createMeasurementFormValues('chain', null),
    brake_pads: createMeasurementFormValues('brake_pads', initialPart.wheelPosition),
    rotor: createMeasurementFormValues('rotor', initialPart.wheelPosition),
  }));
  const [submittedPart, setSubmittedPart] = useState<MeasuredPart | null>(null);
  const values = valuesByPart[part];
  const { measurement, errors } = parseMeasurementForm(values);

  function submit(onQueued: (scanId: string) => void): void {
    setSubmittedPart(part);
    // The keyboard would cover an error below the focused field.
    Keyboard.dismiss();
    if (!measurement) return;
    enqueueScan.mutate(
      { draft: { ...measurement, kind: 'measurement', bikeId, note: null } },
      { onSuccess: (scanId) => onQueued(scanId) },
    );
  }

  return {
    values,
    errors: submittedPart === part ? errors : {},
    saveError: enqueueScan.error && getErrorMessage(enqueueScan.error),
    hasTypedText: Object.values(valuesByPart).some(
      ({ readingText, limitText, nominalText }) => readingText || limitText || nominalText,
    ),
    isPending: enqueueScan.isPending || enqueueScan.isSuccess,
    selectPart: setPart,
    updateValues: (update) =>
      setValuesByPart((current) => ({ ...current, [part]: { ...current[part], ...update } })),
    submit,
  };
}
