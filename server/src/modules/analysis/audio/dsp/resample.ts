import type { Signal } from './signal.js';

/** Zero crossings of the sinc on each side of its centre. */
const ZERO_CROSSING_COUNT = 16;
const TABLE_STEPS_PER_CROSSING = 512;

/** One half of a Hann-windowed sinc; a table, because 30 s of audio needs 40 million values. */
const KERNEL_TABLE = Float64Array.from(
  { length: ZERO_CROSSING_COUNT * TABLE_STEPS_PER_CROSSING + 1 },
  (_, index) => {
    const angle = (Math.PI * index) / TABLE_STEPS_PER_CROSSING;
    const sinc = index === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * Math.cos(angle / (2 * ZERO_CROSSING_COUNT)) ** 2;
  },
);

/** Windowed-sinc interpolation, low-passed at the lower of the two Nyquist frequencies. */
export function resampleSignal({ samples, sampleRateHz }: Signal, targetRateHz: number): Signal {
  const step = sampleRateHz / targetRateHz;
  const cutoffRatio = Math.min(1, 1 / step);
  const radius = ZERO_CROSSING_COUNT / cutoffRatio;

  const resampled = Float32Array.from(
    { length: Math.floor(samples.length / step) },
    (_, outputIndex) => {
      const centre = outputIndex * step;
      const lastIndex = Math.min(samples.length - 1, Math.floor(centre + radius));
      let sum = 0;
      for (let index = Math.max(0, Math.ceil(centre - radius)); index <= lastIndex; index++) {
        const distance = Math.abs(index - centre) * cutoffRatio;
        const weight = KERNEL_TABLE[Math.floor(distance * TABLE_STEPS_PER_CROSSING + 0.5)] ?? 0;
        sum += (samples[index] ?? 0) * weight;
      }
      return sum * cutoffRatio;
    },
  );
  return { samples: resampled, sampleRateHz: targetRateHz };
}
