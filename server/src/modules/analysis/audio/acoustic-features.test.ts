import { describe, expect, it } from 'vitest';
import {
  addClicks,
  addTone,
  createNoise,
  createPeriodicTimes,
  createRandomTimes,
} from '../../../../test/synthetic-signals.js';
import { computeAcousticFeatures, isNearSilent } from './acoustic-features.js';

const RATES_HZ = [0.4, 0.55, 0.8, 1.25, 2, 3.2, 4.7, 7, 9.5, 12];
const FREQUENCIES_HZ = [200, 237, 440, 1000, 2345, 4100, 7000];

function getRelativeError(actual: number | null, expected: number) {
  return Math.abs(actual / expected - 1);
}

describe('impulseRateHz', () => {
  it.each(RATES_HZ)('is within 3% for clicks at %d Hz in noise', (rateHz) => {
    const signal = addClicks(createNoise({ seed: rateHz * 100 }), {
      timesSec: createPeriodicTimes(rateHz),
    });

    const { soundPattern, impulseRateHz } = computeAcousticFeatures(signal);

    expect(soundPattern).toBe('periodic_clicks');
    expect(getRelativeError(impulseRateHz, rateHz)).toBeLessThan(0.03);
  });

  it.each(RATES_HZ)('is within 3% for clicks at %d Hz with a timing jitter of 3%', (rateHz) => {
    const seed = rateHz * 100 + 1;
    const timesSec = createPeriodicTimes(rateHz, { seed, jitter: 0.03 });

    const { impulseRateHz } = computeAcousticFeatures(
      addClicks(createNoise({ seed }), { timesSec }),
    );

    expect(getRelativeError(impulseRateHz, rateHz)).toBeLessThan(0.03);
  });

  it('is not halved when every second click is softer', () => {
    const timesSec = createPeriodicTimes(3);
    const softClicks = addClicks(createNoise(), { timesSec, amplitude: 0.15 });
    const signal = addClicks(softClicks, {
      timesSec: timesSec.filter((_, index) => index % 2 === 0),
    });

    expect(computeAcousticFeatures(signal).impulseRateHz).toBeCloseTo(3, 1);
  });

  it('is not doubled when each click has an echo 25 ms later', () => {
    const timesSec = createPeriodicTimes(2).flatMap((timeSec) => [timeSec, timeSec + 0.025]);

    expect(
      computeAcousticFeatures(addClicks(createNoise(), { timesSec })).impulseRateHz,
    ).toBeCloseTo(2, 1);
  });

  it('is unchanged when some clicks are missing', () => {
    const timesSec = createPeriodicTimes(3).filter((_, index) => index % 7 !== 3);

    expect(
      computeAcousticFeatures(addClicks(createNoise(), { timesSec })).impulseRateHz,
    ).toBeCloseTo(3, 1);
  });

  it('is found among fainter random clicks', () => {
    const rattle = addClicks(createNoise(), { timesSec: createRandomTimes(25), amplitude: 0.1 });
    const signal = addClicks(rattle, { timesSec: createPeriodicTimes(1.2), amplitude: 0.7 });

    expect(computeAcousticFeatures(signal).impulseRateHz).toBeCloseTo(1.2, 1);
  });

  it('is found under a hum that is louder than the clicks', () => {
    const signal = addClicks(addTone(createNoise(), 320, 0.5), {
      timesSec: createPeriodicTimes(2),
      amplitude: 0.2,
    });

    expect(computeAcousticFeatures(signal).impulseRateHz).toBeCloseTo(2, 1);
  });

  it('is the mean rate of a wheel that slows from 4 to 2.6 Hz', () => {
    const timesSec = Array.from(
      { length: 30 },
      (_, index) => 0.3 + 0.25 * index + 0.0023 * index ** 2,
    );

    expect(
      computeAcousticFeatures(addClicks(createNoise(), { timesSec })).impulseRateHz,
    ).toBeCloseTo(3.16, 1);
  });
});

describe('dominantFrequencyHz', () => {
  it.each(FREQUENCIES_HZ)(
    'is within 2% for a tone of %d Hz at a signal-to-noise ratio of 0 dB',
    (frequencyHz) => {
      const noise = createNoise({ seed: frequencyHz, levelDbfs: -23, durationSec: 5 });

      const { soundPattern, dominantFrequencyHz } = computeAcousticFeatures(
        addTone(noise, frequencyHz, 0.1),
      );

      expect(soundPattern).toBe('tonal');
      expect(getRelativeError(dominantFrequencyHz, frequencyHz)).toBeLessThan(0.02);
    },
  );

  it.each([8_000, 16_000, 48_000])('does not depend on a sample rate of %d Hz', (sampleRateHz) => {
    const signal = addTone(createNoise({ sampleRateHz, durationSec: 5 }), 1500, 0.1);

    expect(computeAcousticFeatures(signal).dominantFrequencyHz).toBeCloseTo(1500, -1);
  });

  it('ignores louder rumble below 100 Hz', () => {
    const signal = addTone(addTone(createNoise({ durationSec: 5 }), 50, 0.5), 2000, 0.05);

    expect(computeAcousticFeatures(signal).dominantFrequencyHz).toBeCloseTo(2000, -1);
  });
});

describe('soundPattern', () => {
  it('is broadband for noise, with no rate and no frequency', () => {
    expect(computeAcousticFeatures(createNoise())).toMatchObject({
      soundPattern: 'broadband',
      impulseRateHz: null,
      dominantFrequencyHz: null,
    });
  });

  it.each([8, 20, 50])('is irregular_clicks for %d clicks at random times', (clickCount) => {
    const signal = addClicks(createNoise(), {
      timesSec: createRandomTimes(clickCount, { seed: clickCount }),
    });

    expect(computeAcousticFeatures(signal)).toMatchObject({
      soundPattern: 'irregular_clicks',
      impulseRateHz: null,
    });
  });
});

describe('levels', () => {
  it('reports the RMS level as levelDbfs', () => {
    expect(computeAcousticFeatures(createNoise({ levelDbfs: -27 })).levelDbfs).toBeCloseTo(-27, 0);
  });

  it('scales the 48 envelope values to the loudest segment', () => {
    const signal = addClicks(createNoise({ levelDbfs: -90 }), { timesSec: [5.05] });

    expect(computeAcousticFeatures(signal).envelope).toEqual(Array(48).fill(0).with(24, 1));
  });
});

describe('isNearSilent', () => {
  it('is true for digital silence', () => {
    const silence = { samples: new Float32Array(5 * 44_100), sampleRateHz: 44_100 };

    expect(isNearSilent(computeAcousticFeatures(silence))).toBe(true);
  });

  it('is true for noise at -60 dBFS', () => {
    expect(isNearSilent(computeAcousticFeatures(createNoise({ levelDbfs: -60 })))).toBe(true);
  });

  it('is false for sparse, faint clicks in a quiet room', () => {
    const signal = addClicks(createNoise({ levelDbfs: -70 }), {
      timesSec: createPeriodicTimes(0.4),
      amplitude: 0.01,
    });

    expect(isNearSilent(computeAcousticFeatures(signal))).toBe(false);
  });

  it('is false for one short squeal in a recording that is quiet on average', () => {
    const signal = createNoise({ levelDbfs: -70, durationSec: 20 });
    signal.samples.set(
      addTone(createNoise({ levelDbfs: -70, durationSec: 1 }), 2000, 0.007).samples,
      100_000,
    );

    expect(isNearSilent(computeAcousticFeatures(signal))).toBe(false);
  });
});
