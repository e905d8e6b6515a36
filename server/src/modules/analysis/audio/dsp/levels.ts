import { getSum } from './statistics.js';

/** Digital silence has no finite level, and JSON has no -Infinity. */
const MIN_LEVEL_DBFS = -120;

/** Root mean square about the mean, so that a DC offset does not count as sound. */
export function getRms(samples: Float32Array): number {
  const mean = getSum(samples) / samples.length;
  let squareSum = 0;
  for (const sample of samples) squareSum += (sample - mean) ** 2;
  return Math.sqrt(squareSum / samples.length);
}

export function convertToDbfs(amplitude: number): number {
  return Math.max(MIN_LEVEL_DBFS, 20 * Math.log10(amplitude));
}

/** RMS of each of `segmentCount` equal parts of the signal. */
export function getRmsEnvelope(samples: Float32Array, segmentCount: number): number[] {
  const segmentLength = Math.floor(samples.length / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) =>
    getRms(samples.subarray(index * segmentLength, (index + 1) * segmentLength)),
  );
}
