import type { Bike, BikeInput } from '@/types/api';
import { trimToNull } from './text';

export const MAX_NICKNAME_LENGTH = 40;
const MAX_MAKE_OR_MODEL_LENGTH = 60;

type TextFieldName = 'nickname' | 'make' | 'model';

export type BikeFormValues = Record<TextFieldName, string> &
  Pick<Bike, 'motorPosition' | 'brakeType' | 'driveType'>;

export type BikeFormErrors = Record<TextFieldName, string | null>;

export function toBikeFormValues(bike?: Bike): BikeFormValues {
  return {
    nickname: bike?.nickname ?? '',
    make: bike?.make ?? '',
    model: bike?.model ?? '',
    motorPosition: bike?.motorPosition ?? null,
    brakeType: bike?.brakeType ?? null,
    driveType: bike?.driveType ?? null,
  };
}

export function toBikeInput(values: BikeFormValues): BikeInput {
  return {
    ...values,
    nickname: values.nickname.trim(),
    make: trimToNull(values.make),
    model: trimToNull(values.model),
  };
}

function getLengthError(text: string, maxLength: number): string | null {
  return text.trim().length > maxLength ? `Use at most ${maxLength} characters.` : null;
}

export function getBikeFormErrors({ nickname, make, model }: BikeFormValues): BikeFormErrors {
  return {
    nickname: nickname.trim()
      ? getLengthError(nickname, MAX_NICKNAME_LENGTH)
      : 'Give your bike a nickname.',
    make: getLengthError(make, MAX_MAKE_OR_MODEL_LENGTH),
    model: getLengthError(model, MAX_MAKE_OR_MODEL_LENGTH),
  };
}
