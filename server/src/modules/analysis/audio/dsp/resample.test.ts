import { expect, it } from 'vitest';
import { addTone } from '../../../../../test/synthetic-signals.js';
import { convertToDbfs, getRms } from './levels.js';
import { resampleSignal } from './resample.js';
import { findDominantFrequencyHz } from './tone.js';

function createTone(frequencyHz: number, sampleRateHz = 44_100) {
  return addTone({ samples: new Float32Array(sampleRateHz), sampleRateHz }, frequencyHz, 1);
}

it.each([8_000, 44_100, 48_000])(
  'keeps the frequency of a tone sampled at %d Hz',
  (sampleRateHz) => {
    const resampled = resampleSignal(createTone(3000, sampleRateHz), 16_000);

    expect(findDominantFrequencyHz(resampled)).toBeCloseTo(3000, -1);
  },
);

it('keeps the level of a 7 kHz tone', () => {
  const { samples } = resampleSignal(createTone(7000), 16_000);

  expect(convertToDbfs(getRms(samples))).toBeCloseTo(-3, 0);
});

it('attenuates a tone above the new Nyquist frequency instead of aliasing it', () => {
  const { samples } = resampleSignal(createTone(10_000), 16_000);

  expect(convertToDbfs(getRms(samples))).toBeLessThan(-45);
});
