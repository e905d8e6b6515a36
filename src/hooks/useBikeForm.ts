import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Bike, BikeInput } from '@/types/api';
import {
  getBikeFormErrors,
  toBikeFormValues,
  toBikeInput,
  type BikeFormErrors,
  type BikeFormValues,
} from '@/utils/bikeForm';
import { getErrorMessage } from '@/utils/errorMessages';

export interface BikeForm {
  values: BikeFormValues;
  /** Empty until the first submission. */
  errors: Partial<BikeFormErrors>;
  saveError: string | null;
  hasChanges: boolean;
  isPending: boolean;
  updateValues: (update: Partial<BikeFormValues>) => void;
  submit: (onSaved?: () => void) => void;
}

export function useBikeForm(
  saveBike: UseMutationResult<Bike, Error, BikeInput>,
  bike?: Bike,
): BikeForm {
  const [initialValues] = useState(() => toBikeFormValues(bike));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = getBikeFormErrors(values);

  function submit(onSaved?: () => void): void {
    setIsSubmitted(true);
    if (Object.values(errors).some(Boolean)) return;
    Keyboard.dismiss();
    saveBike.mutate(toBikeInput(values), { onSuccess: onSaved });
  }

  return {
    values,
    errors: isSubmitted ? errors : {},
    saveError: saveBike.error && getErrorMessage(saveBike.error),
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    isPending: saveBike.isPending || saveBike.isSuccess,
    updateValues: (update) => setValues((currentValues) => ({ ...currentValues, ...update })),
    submit,
  };
}
