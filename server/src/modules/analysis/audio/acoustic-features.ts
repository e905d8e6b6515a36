import type { AcousticFeatures, SoundPattern } from './audio.schemas.js';
import { detectClicks } from './dsp/clicks.js';
import { findImpulseRateHz } from './dsp/impulse-rate.js';
import { convertToDbfs, getRms, getRmsEnvelope } from './dsp/levels.js';
import type { Signal } from './dsp/signal.js';
import { findDominantFrequencyHz } from './dsp/tone.js';

const ENVELOPE_LENGTH = 48;
/** Compared with the loudest segment of the envelope. */
const NEAR_SILENCE_DBFS = -55;

function roundDecimal(value: number, decimalPlaces: number): number {
  return Number(value.toFixed(decimalPlaces));
}

function getSoundPattern(
  impulseRateHz: number | null,
  isImpulsive: boolean,
  dominantFrequencyHz: number | null,
): SoundPattern {
  if (impulseRateHz !== null) return 'periodic_clicks';
  if (isImpulsive) return 'irregular_clicks';
  return dominantFrequencyHz === null ? 'broadband' : 'tonal';
}

export function computeAcousticFeatures(signal: Signal): AcousticFeatures {
  const clickDetection = detectClicks(signal);
  const impulseRateHz = findImpulseRateHz(clickDetection);
  const dominantFrequencyHz = findDominantFrequencyHz(signal);
  const rmsEnvelope = getRmsEnvelope(signal.samples, ENVELOPE_LENGTH);
  const peakRms = Math.max(...rmsEnvelope);

  return {
    levelDbfs: roundDecimal(convertToDbfs(getRms(signal.samples)), 1),
    soundPattern: getSoundPattern(impulseRateHz, clickDetection.isImpulsive, dominantFrequencyHz),
    impulseRateHz: impulseRateHz === null ? null : roundDecimal(impulseRateHz, 3),
    dominantFrequencyHz: dominantFrequencyHz === null ? null : Math.round(dominantFrequencyHz),
    envelope: rmsEnvelope.map((rms) => (peakRms === 0 ? 0 : roundDecimal(rms / peakRms, 2))),
  };
}

/** Sparse clicks and short sounds add little to the average level, so that alone cannot decide. */
export function isNearSilent({ levelDbfs, soundPattern, envelope }: AcousticFeatures): boolean {
  if (soundPattern === 'periodic_clicks' || soundPattern === 'irregular_clicks') return false;

  // The envelope is scaled to its loudest segment, so its RMS is the ratio of average to peak.
  const averageToPeakRatio = Math.hypot(...envelope) / Math.sqrt(envelope.length);
  return (
    averageToPeakRatio === 0 || levelDbfs - convertToDbfs(averageToPeakRatio) < NEAR_SILENCE_DBFS
  );
}
