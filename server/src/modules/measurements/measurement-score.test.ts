import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateWearScore } from './measurement-score.js';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 2_000 };

/** Thicknesses in thousandths of a millimetre, with the limit below the nominal value. */
const thicknessArbitrary = fc
  .record({
    limit: fc.integer({ min: 300, max: 4_000 }),
    allowance: fc.integer({ min: 1, max: 2_000 }),
    measured: fc.integer({ min: 0, max: 6_000 }),
  })
  .map(({ limit, allowance, measured }) => ({
    measuredValue: measured / 1_000,
    nominalValue: (limit + allowance) / 1_000,
    limitValue: limit / 1_000,
  }));

describe('calculateWearScore', () => {
  it.each([
    [1.9, 0],
    [1.8, 0],
    [1.65, 35],
    [1.51, 68],
    [1.5001, 69],
    [1.5, 70],
    [1.45, 82],
    [1.2, 100],
  ])(
    'scores %d mm on a rotor of 1.8 mm with a limit of 1.5 mm as %d',
    (measuredValue, expectedScore) => {
      expect(calculateWearScore({ measuredValue, nominalValue: 1.8, limitValue: 1.5 })).toBe(
        expectedScore,
      );
    },
  );

  it.each([
    [0, 0],
    [0.25, 35],
    [0.499, 69],
    [0.5, 70],
    [0.6, 84],
    [3, 100],
  ])(
    'scores an elongation of %d percent with a limit of 0.5 as %d',
    (measuredValue, expectedScore) => {
      expect(calculateWearScore({ measuredValue, nominalValue: 0, limitValue: 0.5 })).toBe(
        expectedScore,
      );
    },
  );

  it('scores 70 when measuredValue misses limitValue by floating-point error', () => {
    expect(calculateWearScore({ measuredValue: 0.1 + 0.2, nominalValue: 2, limitValue: 0.3 })).toBe(
      70,
    );
  });

  it('scores 0 at every nominal value', () => {
    fc.assert(
      fc.property(thicknessArbitrary, (values) => {
        expect(calculateWearScore({ ...values, measuredValue: values.nominalValue })).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('scores exactly 70 at every limit', () => {
    fc.assert(
      fc.property(thicknessArbitrary, (values) => {
        expect(calculateWearScore({ ...values, measuredValue: values.limitValue })).toBe(70);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('scores 69 at most one thousandth before every limit', () => {
    fc.assert(
      fc.property(thicknessArbitrary, (values) => {
        expect(
          calculateWearScore({ ...values, measuredValue: values.limitValue + 0.001 }),
        ).toBeLessThan(70);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an integer from 0 to 100', () => {
    fc.assert(
      fc.property(thicknessArbitrary, (values) => {
        expect(String(calculateWearScore(values))).toMatch(/^(\d{1,2}|100)$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never decreases as the part gets thinner', () => {
    fc.assert(
      fc.property(
        thicknessArbitrary,
        fc.double({ min: 0, max: 1, noNaN: true }),
        (values, wearMm) => {
          const wornScore = calculateWearScore({
            ...values,
            measuredValue: values.measuredValue - wearMm,
          });

          expect(wornScore).toBeGreaterThanOrEqual(calculateWearScore(values));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
