import type { MeasuredPart, MeasurementFormValues } from '@/types/measurement';
import {
  createMeasurementFormValues,
  getReadingHint,
  parseMeasurementForm,
} from './measurementForm';
import { CHAIN_LENGTH_RANGE_MM, LIMIT_PRESETS, PLAUSIBLE_RANGES } from './measurementLimits';

function buildValues(
  part: MeasuredPart,
  overrides: Partial<MeasurementFormValues>,
): MeasurementFormValues {
  return {
    ...createMeasurementFormValues(part, 'rear'),
    preset: 'custom',
    readingText: '1.6',
    ...overrides,
  };
}

it('takes both figures of a rotor from the custom fields', () => {
  const values = buildValues('rotor', { limitText: '1,7', nominalText: ' 2 ' });

  expect(parseMeasurementForm(values).measurement).toEqual({
    component: 'rotor_rear',
    wheelPosition: null,
    measuredValue: 1.6,
    nominalValue: 2,
    limitValue: 1.7,
  });
});

it.each([
  ['pad_lining', 2],
  ['pad_with_plate', 4],
] as const)('scales %s against %d mm', (method, nominalValue) => {
  const values = buildValues('brake_pads', { method, limitText: '1' });

  expect(parseMeasurementForm(values).measurement).toMatchObject({ nominalValue });
});

it('sends a ruler reading as percent elongation', () => {
  const values = buildValues('chain', {
    method: 'chain_ruler',
    readingText: '306,4',
    limitText: '0.5',
  });

  expect(parseMeasurementForm(values).measurement).toMatchObject({ measuredValue: 0.52 });
});

it('keeps the longest accepted ruler reading within the range of the API', () => {
  const readingText = String(CHAIN_LENGTH_RANGE_MM[1]);
  const values = buildValues('chain', { method: 'chain_ruler', readingText, limitText: '0.5' });

  expect(parseMeasurementForm(values).measurement?.measuredValue).toBeLessThanOrEqual(
    PLAUSIBLE_RANGES.chain.measuredValue[1],
  );
});

it.each<[string, MeasuredPart, Partial<MeasurementFormValues>, string]>([
  ['no wheel', 'rotor', { wheelPosition: null, preset: LIMIT_PRESETS.rotor[0] }, 'wheelPosition'],
  ['no limit', 'chain', { preset: null }, 'preset'],
  ['a pad limit without its method', 'brake_pads', { limitText: '1' }, 'method'],
  [
    'a limit equal to the new thickness',
    'rotor',
    { limitText: '2', nominalText: '2' },
    'limitText',
  ],
  [
    'a lining limit that includes the plate',
    'brake_pads',
    { method: 'pad_lining', limitText: '3' },
    'limitText',
  ],
  ['no new thickness', 'rotor', { limitText: '1.5' }, 'nominalText'],
  [
    'a ruler reading in centimetres',
    'chain',
    { method: 'chain_ruler', readingText: '30.5', limitText: '1' },
    'readingText',
  ],
])('refuses %s', (_title, part, overrides, field) => {
  expect(parseMeasurementForm(buildValues(part, overrides))).toEqual({
    measurement: null,
    errors: { [field]: expect.any(String) },
  });
});

it('questions a lining reading that probably includes the plate', () => {
  const values = buildValues('brake_pads', { method: 'pad_lining', readingText: '2.3' });

  expect(getReadingHint(values)).toContain('backing plate');
});
