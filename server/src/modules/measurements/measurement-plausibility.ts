import { convertToMillionths, type MeasurementValues } from './measurement-score.js';
import type { MeasuredComponent } from './measurements.schemas.js';

type ValueField = keyof MeasurementValues;
type PlausibleRanges = Record<ValueField, [min: number, max: number]>;

const VALUE_FIELDS: ValueField[] = ['measuredValue', 'nominalValue', 'limitValue'];

const ROTOR_RANGES_MM: PlausibleRanges = {
  measuredValue: [0.5, 3.5],
  nominalValue: [1.5, 3.5],
  limitValue: [1, 3],
};

const RANGES_BY_COMPONENT: Record<MeasuredComponent, PlausibleRanges> = {
  chain: { measuredValue: [0, 3], nominalValue: [0, 0], limitValue: [0.25, 1.5] },
  brake_pads: { measuredValue: [0, 6], nominalValue: [1, 6], limitValue: [0.3, 4] },
  rotor_front: ROTOR_RANGES_MM,
  rotor_rear: ROTOR_RANGES_MM,
};

/** Maps each implausible field to the reason. Empty when the measurement can be scored. */
export function findImplausibleValues(
  component: MeasuredComponent,
  values: MeasurementValues,
): Partial<Record<ValueField, string>> {
  const unit = component === 'chain' ? '%' : ' mm';
  const fieldErrors: Partial<Record<ValueField, string>> = {};

  for (const field of VALUE_FIELDS) {
    const [min, max] = RANGES_BY_COMPONENT[component][field];
    if (values[field] >= min && values[field] <= max) continue;
    const expected = min === max ? min : `between ${min} and ${max}`;
    fieldErrors[field] = `Must be ${expected}${unit} for ${component}, received ${values[field]}`;
  }

  const { nominalValue, limitValue } = values;
  if (
    component !== 'chain' &&
    convertToMillionths(limitValue) >= convertToMillionths(nominalValue)
  ) {
    fieldErrors.limitValue ??= `Must be less than nominalValue ${nominalValue}, received ${limitValue}`;
  }
  return fieldErrors;
}
