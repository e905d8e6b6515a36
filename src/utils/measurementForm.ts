import type { WheelPosition } from '@/types/api';
import type {
  MeasuredPart,
  MeasurementFormErrors,
  MeasurementFormValues,
  MeasurementMethod,
  MeasurementValues,
} from '@/types/measurement';
import type { PartFields } from '@/types/part';
import {
  CHAIN_LENGTH_RANGE_MM,
  MIN_BACKING_PLATE_MM,
  MIN_LIMIT_WITH_PLATE_MM,
  NEW_PAD_LINING_MM,
  NEW_PAD_WITH_PLATE_MM,
  PLAUSIBLE_RANGES,
  type ValueRange,
} from './measurementLimits';
import {
  calculateElongation,
  formatQuantity,
  getValueUnit,
  parseDecimal,
  type MeasurementUnit,
} from './measurements';
import { getPartFields } from './parts';

type Measurement = PartFields & MeasurementValues;

interface ParsedForm {
  /** Null unless `errors` is empty. */
  measurement: Measurement | null;
  errors: MeasurementFormErrors;
}

type ParsedField = { value: number; error?: undefined } | { value?: undefined; error?: string };

const DEFAULT_METHODS: Record<MeasuredPart, MeasurementMethod | null> = {
  chain: 'chain_checker',
  brake_pads: null,
  rotor: 'rotor_thickness',
};

export function createMeasurementFormValues(
  part: MeasuredPart,
  wheelPosition: WheelPosition | null,
): MeasurementFormValues {
  const method = DEFAULT_METHODS[part];
  return {
    part,
    wheelPosition,
    preset: null,
    method,
    limitText: '',
    nominalText: '',
    readingText: '',
    readingMethod: null,
  };
}

export function getReadingUnit({ part, method }: MeasurementFormValues): MeasurementUnit {
  return method === 'chain_ruler' ? 'mm' : getValueUnit(part);
}

function parseField(text: string, [min, max]: ValueRange, unit: MeasurementUnit): ParsedField {
  const value = parseDecimal(text);
  const range = `between ${min} and ${formatQuantity(max, unit)}`;
  if (value === null) return { error: `Enter a number ${range}.` };
  if (value < min || value > max) {
    return { error: `${formatQuantity(value, unit)} can’t be right. It must be ${range}.` };
  }
  return { value };
}

function parseReading(values: MeasurementFormValues): ParsedField {
  const { part, method, readingText } = values;
  if (method !== 'chain_ruler') {
    return parseField(readingText, PLAUSIBLE_RANGES[part].measuredValue, getValueUnit(part));
  }
  const length = parseField(readingText, CHAIN_LENGTH_RANGE_MM, 'mm');
  return length.value === undefined ? length : { value: calculateElongation(length.value) };
}

/** A pad that is worn to its backing plate is as thick as a good lining, and would score as one. */
export function isReadingAmbiguous(values: MeasurementFormValues): boolean {
  const { value } = parseReading(values);
  return values.method === 'pad_lining' && value !== undefined && value >= MIN_BACKING_PLATE_MM;
}

function getReadingMethodError(values: MeasurementFormValues): string | undefined {
  if (!isReadingAmbiguous(values) || values.readingMethod === 'pad_lining') return undefined;
  return values.readingMethod === null
    ? 'Say what you measured. A worn-out pad is this thick with its plate.'
    : 'This limit is for the lining alone. Measure the bare edge of the plate, subtract it and enter what is left.';
}

/** Has neither a value nor an error while the choice that decides it is missing. */
function parseNominal({ part, preset, method, nominalText }: MeasurementFormValues): ParsedField {
  if (part === 'chain') return { value: 0 };
  if (method === 'pad_lining') return { value: NEW_PAD_LINING_MM };
  if (method === 'pad_with_plate') return { value: NEW_PAD_WITH_PLATE_MM };
  if (part === 'rotor' && preset === 'custom') {
    return parseField(nominalText, PLAUSIBLE_RANGES.rotor.nominalValue, 'mm');
  }
  const value = preset === 'custom' ? undefined : preset?.nominalValue;
  return value === undefined ? {} : { value };
}

function parseLimit(values: MeasurementFormValues, nominalValue: number | undefined): ParsedField {
  const { part, preset, method, limitText } = values;
  if (preset === null) return {};
  if (preset !== 'custom') return { value: preset.limitValue };

  const limit = parseField(limitText, PLAUSIBLE_RANGES[part].limitValue, getValueUnit(part));
  if (part === 'chain' || limit.value === undefined || nominalValue === undefined) return limit;
  if (method === 'pad_with_plate' && limit.value < MIN_LIMIT_WITH_PLATE_MM) {
    return { error: 'That is too thin to include the plate. Choose “Lining only” for it.' };
  }
  return limit.value < nominalValue
    ? limit
    : { error: `The limit must be under the ${formatQuantity(nominalValue, 'mm')} of a new part.` };
}

function getMeasuredPartFields({ part, wheelPosition }: MeasurementFormValues): PartFields | null {
  if (part === 'chain') return getPartFields(part);
  return wheelPosition && getPartFields(`${part}_${wheelPosition}`);
}

export function parseMeasurementForm(values: MeasurementFormValues): ParsedForm {
  const partFields = getMeasuredPartFields(values);
  const reading = parseReading(values);
  const nominal = parseNominal(values);
  const limit = parseLimit(values, nominal.value);
  const readingMethodError = getReadingMethodError(values);

  if (
    partFields &&
    !readingMethodError &&
    reading.value !== undefined &&
    nominal.value !== undefined &&
    limit.value !== undefined
  ) {
    return {
      measurement: {
        ...partFields,
        measuredValue: reading.value,
        nominalValue: nominal.value,
        limitValue: limit.value,
      },
      errors: {},
    };
  }
  return {
    measurement: null,
    errors: {
      wheelPosition: partFields ? undefined : 'Choose front or rear.',
      preset: values.preset ? undefined : 'Choose the limit that fits your bike.',
      method: values.preset && !values.method ? 'Choose what the limit includes.' : undefined,
      limitText: limit.error,
      nominalText: nominal.error,
      readingText: reading.error,
      readingMethod: readingMethodError,
    },
  };
}

/** Converts a ruler reading to percent while the rider types. */
export function getReadingHint(values: MeasurementFormValues): string | undefined {
  const { value } = parseReading(values);
  if (values.method !== 'chain_ruler' || value === undefined) return undefined;
  return `That is ${formatQuantity(value, '%')} stretch.`;
}
