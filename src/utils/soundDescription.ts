import type { AcousticFeatures, NoiseCondition } from '@/types/api';

const MAX_PER_MINUTE_RATE_HZ = 2;
const LOW_PITCH_MAX_HZ = 500;
const HIGH_PITCH_MIN_HZ = 2000;

const CONDITION_PHRASES: Record<NoiseCondition, string> = {
  pedalling: ', while the pedals were turning',
  coasting: ', while the bike was coasting',
  braking: ', while the brake was on',
  assist: ', while the motor was running',
  unknown: '',
};

function describeClicks(impulseRateHz: number | null): string {
  if (impulseRateHz === null) return 'a regular click';
  const rate =
    impulseRateHz <= MAX_PER_MINUTE_RATE_HZ
      ? `${Math.round(impulseRateHz * 60)} times a minute`
      : `${Math.round(impulseRateHz)} times a second`;
  return `a regular click, about ${rate}`;
}

function describeTone(frequencyHz: number | null): string {
  if (frequencyHz === null) return 'a steady tone';
  const pitch = `at about ${Number(frequencyHz.toPrecision(2))} Hz`;
  if (frequencyHz <= LOW_PITCH_MAX_HZ) return `a low hum ${pitch}`;
  return frequencyHz >= HIGH_PITCH_MIN_HZ ? `a high-pitched tone ${pitch}` : `a tone ${pitch}`;
}

function describePattern(features: AcousticFeatures): string {
  switch (features.soundPattern) {
    case 'periodic_clicks':
      return describeClicks(features.impulseRateHz);
    case 'irregular_clicks':
      return 'clicks or rattles with no steady rhythm';
    case 'tonal':
      return describeTone(features.dominantFrequencyHz);
    case 'broadband':
      return 'a continuous noise with no clear pitch or rhythm';
  }
}

/** One sentence, in the rider's words, on what the server measured. */
export function describeSound(
  features: AcousticFeatures,
  noiseCondition: NoiseCondition | null,
): string {
  return `We heard ${describePattern(features)}${CONDITION_PHRASES[noiseCondition ?? 'unknown']}.`;
}
