import type { MeasuredPart, MeasurementFormValues, PadMethod } from '@/types/measurement';
import { createMeasurementFormValues, parseMeasurementForm } from './measurementForm';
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
  ['pad_lining', 2, '0.8'],
  ['pad_with_plate', 4, '2.5'],
] as const)('scales %s against %d mm', (method, nominalValue, limitText) => {
  const values = buildValues('brake_pads', { method, limitText, readingText: '1' });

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
    { method: 'pad_lining', limitText: '3', readingText: '1' },
    'limitText',
  ],
  [
    'a lining limit entered as one with the plate',
    'brake_pads',
    { method: 'pad_with_plate', limitText: '0.8' },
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

describe('a reading against a lining-only limit', () => {
  function parseLiningReading(readingText: string, readingMethod: PadMethod | null) {
    const overrides = {
      method: 'pad_lining',
      limitText: '0.5',
      readingText,
      readingMethod,
    } as const;
    return parseMeasurementForm(buildValues('brake_pads', overrides));
  }

  it.each(['1.2', '1.8', '3.5'])('is refused at %s mm without a readingMethod', (readingText) => {
    expect(parseLiningReading(readingText, null)).toEqual({
      measurement: null,
      errors: { readingMethod: expect.stringContaining('Say what you measured') },
    });
  });

  it('is refused when it includes the plate', () => {
    expect(parseLiningReading('1.8', 'pad_with_plate')).toEqual({
      measurement: null,
      errors: { readingMethod: expect.stringContaining('lining alone') },
    });
  });

  it('is accepted when confirmed as lining only', () => {
    expect(parseLiningReading('1.8', 'pad_lining').measurement?.measuredValue).toBe(1.8);
  });

  it('needs no readingMethod when it is thinner than a backing plate', () => {
    expect(parseLiningReading('1.1', null).measurement?.measuredValue).toBe(1.1);
  });
});
