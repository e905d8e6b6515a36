import type { Signal } from '../src/modules/analysis/audio/dsp/signal.js';

type RandomSource = () => number;

interface NoiseOptions {
  seed?: number;
  levelDbfs?: number;
  durationSec?: number;
  sampleRateHz?: number;
}

interface ClickOptions {
  timesSec: number[];
  amplitude?: number;
  ringFrequencyHz?: number;
  decaySec?: number;
}

/** Uniform values in 0..1 from the Park-Miller generator. */
function createRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  // Small seeds would otherwise all start with a value near zero.
  let state = ((seed + 1) * 1_234_567_891) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** A standard normal value by the Box-Muller transform. */
function drawGaussian(drawUniform: RandomSource): number {
  return Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

export function createNoise({
  seed = 1,
  levelDbfs = -35,
  durationSec = 10,
  sampleRateHz = 44_100,
}: NoiseOptions = {}): Signal {
  const drawUniform = createRandomSource(seed);
  const rms = 10 ** (levelDbfs / 20);
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz)).map(
    () => rms * drawGaussian(drawUniform),
  );
  return { samples, sampleRateHz };
}

export function addTone(
  { samples, sampleRateHz }: Signal,
  frequencyHz: number,
  amplitude: number,
): Signal {
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  return {
    samples: samples.map((sample, index) => sample + amplitude * Math.sin(phaseStep * index)),
    sampleRateHz,
  };
}

/** Adds an exponentially decaying sinusoid at each time. */
export function addClicks(
  { samples, sampleRateHz }: Signal,
  { timesSec, amplitude = 0.4, ringFrequencyHz = 3000, decaySec = 0.004 }: ClickOptions,
): Signal {
  const mixedSamples = samples.slice();
  for (const timeSec of timesSec) {
    const startIndex = Math.round(timeSec * sampleRateHz);
    const click = mixedSamples.subarray(startIndex, startIndex + 10 * decaySec * sampleRateHz);
    for (let index = 0; index < click.length; index++) {
      const elapsedSec = index / sampleRateHz;
      click[index] +=
        amplitude *
        Math.exp(-elapsedSec / decaySec) *
        Math.sin(2 * Math.PI * ringFrequencyHz * elapsedSec);
    }
  }
  return { samples: mixedSamples, sampleRateHz };
}

/** Times at `rateHz`, each displaced by a normal deviate of `jitter` periods. */
export function createPeriodicTimes(
  rateHz: number,
  { seed = 1, jitter = 0, durationSec = 10 } = {},
): number[] {
  const drawUniform = createRandomSource(seed);
  return Array.from(
    { length: Math.floor(rateHz * durationSec) },
    (_, index) => (index + 0.5 + jitter * drawGaussian(drawUniform)) / rateHz,
  );
}

export function createRandomTimes(count: number, { seed = 1, durationSec = 10 } = {}): number[] {
  const drawUniform = createRandomSource(seed);
  return Array.from({ length: count }, () => drawUniform() * durationSec);
}
