import { buildScan } from '@test/factories';
import { calculateElongation, describeMeasurement, parseDecimal } from './measurements';

describe('parseDecimal', () => {
  it.each(['0.5', '0,5', ' 0.5 ', '.5', ',5', '0.50', '0.5%', '0,5 MM'])(
    'reads %j as 0.5',
    (text) => {
      expect(parseDecimal(text)).toBe(0.5);
    },
  );

  it.each(['', ' ', '.', '-1', '1e1', '0x1', '1.2.3', '1,2,3', '1 5', 'thin'])(
    'refuses %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('calculateElongation', () => {
  it.each([
    [304, 0],
    [304.8, 0],
    [306.4, 0.52],
    [308, 1.05],
  ])('converts %d mm to %d percent', (lengthMm, expectedPercent) => {
    expect(calculateElongation(lengthMm)).toBe(expectedPercent);
  });
});

describe('describeMeasurement', () => {
  it.each([
    ['rotor_front', 1.45, 1.8, 1.5, '0.05\u00a0mm past the limit'],
    ['rotor_front', 1.5, 1.8, 1.5, 'At the limit'],
    ['rotor_front', 1.7, 1.8, 1.5, '0.2\u00a0mm left before the limit'],
    ['chain', 0.3, 0, 0.5, '0.2% left before the limit'],
    ['chain', 0.75, 0, 0.5, '0.25% past the limit'],
  ] as const)(
    'gives the margin of %s at %d',
    (component, measuredValue, nominalValue, limitValue, expectedMargin) => {
      const scan = buildScan({ component, measuredValue, nominalValue, limitValue });

      expect(describeMeasurement(scan)?.margin).toBe(expectedMargin);
    },
  );
});
