import type { AcousticFeatures } from '@/types/api';
import { describeSound } from './soundDescription';

function buildFeatures(overrides: Partial<AcousticFeatures> = {}): AcousticFeatures {
  return {
    levelDbfs: -30,
    soundPattern: 'broadband',
    impulseRateHz: null,
    dominantFrequencyHz: null,
    envelope: [],
    ...overrides,
  };
}

it.each([
  [
    { soundPattern: 'periodic_clicks', impulseRateHz: 1.2 },
    'a regular click, about 72 times a minute',
  ],
  [
    { soundPattern: 'periodic_clicks', impulseRateHz: 3.2 },
    'a regular click, about 3 times a second',
  ],
  [{ soundPattern: 'irregular_clicks' }, 'clicks or rattles with no steady rhythm'],
  [{ soundPattern: 'tonal', dominantFrequencyHz: 243.7 }, 'a low hum at about 240 Hz'],
  [{ soundPattern: 'tonal', dominantFrequencyHz: 1012 }, 'a tone at about 1000 Hz'],
  [{ soundPattern: 'tonal', dominantFrequencyHz: 3180 }, 'a high-pitched tone at about 3200 Hz'],
  [{ soundPattern: 'broadband' }, 'a continuous noise with no clear pitch or rhythm'],
])('describes %j as "%s"', (overrides, expected) => {
  expect(describeSound(buildFeatures(overrides), 'unknown')).toBe(`We heard ${expected}.`);
});

it('ends with the noise condition', () => {
  expect(describeSound(buildFeatures(), 'braking')).toMatch(/, while the brake was on\.$/);
});
