import type { Signal } from './signal.js';
import { computeSpectrogram } from './spectrogram.js';
import { getMedian, getNeighbourhood, getSum, isLocalMaximum } from './statistics.js';

const FRAME_DURATION_SEC = 0.09;
/** Excludes wind, handling noise and mains hum. */
const MIN_FREQUENCY_HZ = 100;
/** Rumble below this does not mask a tone that is an octave or more above it. */
const MAX_RUMBLE_FREQUENCY_HZ = 300;
const PEAK_RADIUS_HZ = 30;
const NOISE_FLOOR_RADIUS_HZ = 400;
/** Power of a peak over the noise floor around it (9 dB). */
const MIN_PROMINENCE_RATIO = 8;
/** Keeps a faint whistle within loud grinding from making the sound tonal. */
const MIN_POWER_SHARE = 0.04;

/** Offset in bins of a peak's true position, from a parabola through three log powers. */
function interpolatePeakOffset(spectrum: Float64Array, bin: number): number {
  const [left = 0, centre = 0, right = 0] = spectrum.slice(bin - 1, bin + 2).map(Math.log);
  return (left - right) / (2 * (left - 2 * centre + right));
}

function isTonalPeak(spectrum: Float64Array, bin: number, binWidthHz: number): boolean {
  const peakRadius = Math.round(PEAK_RADIUS_HZ / binWidthHz);
  if (!isLocalMaximum(spectrum, bin, peakRadius)) return false;

  // A window that is symmetric about the peak keeps a sloping spectrum from looking like one.
  const floorRadius = Math.min(bin, Math.round(NOISE_FLOOR_RADIUS_HZ / binWidthHz));
  const noiseFloor = getMedian(getNeighbourhood(spectrum, bin, floorRadius));
  const peakPower = getSum(getNeighbourhood(spectrum, bin, peakRadius));
  const maskingPower = getSum(
    spectrum.subarray(Math.min(bin / 2, MAX_RUMBLE_FREQUENCY_HZ / binWidthHz)),
  );
  return (
    (spectrum[bin] ?? 0) > MIN_PROMINENCE_RATIO * noiseFloor &&
    peakPower > MIN_POWER_SHARE * maskingPower
  );
}

/** Frequency of the strongest tonal peak in the Welch spectrum, or null when there is none. */
export function findDominantFrequencyHz(signal: Signal): number | null {
  const { binPowers, binWidthHz } = computeSpectrogram(signal, FRAME_DURATION_SEC);
  const spectrum = Float64Array.from(binPowers, getSum);

  const minBin = Math.floor(MIN_FREQUENCY_HZ / binWidthHz);
  const [strongestPeak] = Array.from(spectrum, (power, bin) => ({ power, bin }))
    .slice(minBin, -1)
    .filter(({ bin }) => isTonalPeak(spectrum, bin, binWidthHz))
    .sort((first, second) => second.power - first.power);
  if (!strongestPeak) return null;

  return (strongestPeak.bin + interpolatePeakOffset(spectrum, strongestPeak.bin)) * binWidthHz;
}
