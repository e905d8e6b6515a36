/** Mono PCM with samples in the range -1..1. */
export interface Signal {
  samples: Float32Array;
  sampleRateHz: number;
}

export function getDurationSec({ samples, sampleRateHz }: Signal): number {
  return samples.length / sampleRateHz;
}
