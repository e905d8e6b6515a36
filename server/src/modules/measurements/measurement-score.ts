import { MIN_DANGER_SCORE } from '../analysis/scan-result.js';

export interface MeasurementValues {
  measuredValue: number;
  nominalValue: number;
  limitValue: number;
}

const MAX_SCORE = 100;

/** In integers, a value that differs from the limit by floating-point error alone equals it. */
export function convertToMillionths(value: number): number {
  return Math.round(value * 1_000_000);
}

/**
 * Linear from 0 at `nominalValue` to 70 at `limitValue`, clamped to 0..100. Serves a value that
 * grows with wear (elongation) and one that shrinks (thickness).
 */
export function calculateWearScore(values: MeasurementValues): number {
  const nominal = convertToMillionths(values.nominalValue);
  const wearRatio =
    (convertToMillionths(values.measuredValue) - nominal) /
    (convertToMillionths(values.limitValue) - nominal);

  // Rounding must not carry a part that is still within its limit into danger.
  const maxScore = wearRatio < 1 ? MIN_DANGER_SCORE - 1 : MAX_SCORE;
  return Math.max(0, Math.min(maxScore, Math.round(wearRatio * MIN_DANGER_SCORE)));
}
