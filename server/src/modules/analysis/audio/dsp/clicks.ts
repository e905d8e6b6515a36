import type { Signal } from './signal.js';
import { computeSpectrogram, type Spectrogram } from './spectrogram.js';
import { getMedian, getNeighbourhood, getSum, isLocalMaximum } from './statistics.js';

const FRAME_DURATION_SEC = 0.011;
const MIN_FREQUENCY_HZ = 150;
/** About the power per bin of white noise at -75 dBFS; keeps whitening from amplifying silence. */
const MIN_BIN_POWER = 1e-10;
/** Peaks closer than this are parts of one click. */
const CLICK_RADIUS_SEC = 0.04;
/** A sound that lasts this long raises its own background, and so is not a click. */
const BACKGROUND_RADIUS_SEC = 0.12;
/** 3 dB: enough for clicks that a rhythm confirms. */
const MIN_PROMINENCE = 2;
/** 10 dB: stands out from rain or road noise without a rhythm. */
const MIN_DISTINCT_PROMINENCE = 10;
const MIN_DISTINCT_CLICK_COUNT = 2;
/** Part of the power above the steady noise that lies within distinct clicks. */
const MIN_IMPULSIVE_SHARE = 0.7;

export interface Click {
  timeSec: number;
  /** Peak power as a multiple of the background around it. */
  prominence: number;
}

export interface ClickDetection {
  clicks: Click[];
  /** True when distinct clicks, and not longer sounds, are what rises above the steady noise. */
  isImpulsive: boolean;
}

interface Peak {
  frame: number;
  prominence: number;
}

/**
 * Power per frame after spectral whitening: each bin is divided by its median over time, so that
 * steady hum or rumble in one band does not hide a click in another.
 */
function computeWhitenedPower({ binPowers, binWidthHz, frameCount }: Spectrogram): Float64Array {
  const bins = binPowers.slice(Math.ceil(MIN_FREQUENCY_HZ / binWidthHz));
  const framePowers = new Float64Array(frameCount);
  for (const powers of bins) {
    const weight = 1 / (Math.max(getMedian(powers), MIN_BIN_POWER) * bins.length);
    powers.forEach((power, frame) => {
      framePowers[frame] = (framePowers[frame] ?? 0) + power * weight;
    });
  }
  return framePowers;
}

/** Adaptive thresholding against a moving median. Skips both ends, where the recorder switches. */
function pickPeaks(
  powers: Float64Array,
  steadyPower: number,
  clickRadius: number,
  backgroundRadius: number,
): Peak[] {
  const peaks: Peak[] = [];
  for (let frame = backgroundRadius; frame < powers.length - backgroundRadius; frame++) {
    if (!isLocalMaximum(powers, frame, clickRadius)) continue;
    const backgroundPower = getMedian(getNeighbourhood(powers, frame, backgroundRadius));
    const prominence = (powers[frame] ?? 0) / Math.max(steadyPower, backgroundPower);
    if (prominence >= MIN_PROMINENCE) peaks.push({ frame, prominence });
  }
  return peaks;
}

export function detectClicks(signal: Signal): ClickDetection {
  const spectrogram = computeSpectrogram(signal, FRAME_DURATION_SEC);
  const { frameStepSec } = spectrogram;
  const clickRadius = Math.round(CLICK_RADIUS_SEC / frameStepSec);
  const powers = computeWhitenedPower(spectrogram);
  const steadyPower = Math.max(1, getMedian(powers));
  const peaks = pickPeaks(
    powers,
    steadyPower,
    clickRadius,
    Math.round(BACKGROUND_RADIUS_SEC / frameStepSec),
  );

  const distinctPeaks = peaks.filter((peak) => peak.prominence >= MIN_DISTINCT_PROMINENCE);
  const excessPowers = powers.map((power) => Math.max(0, power - MIN_PROMINENCE * steadyPower));
  const distinctPower = getSum(
    distinctPeaks.map((peak) => getSum(getNeighbourhood(excessPowers, peak.frame, clickRadius))),
  );

  return {
    clicks: peaks.map(({ frame, prominence }) => ({ timeSec: frame * frameStepSec, prominence })),
    isImpulsive:
      distinctPeaks.length >= MIN_DISTINCT_CLICK_COUNT &&
      distinctPower >= MIN_IMPULSIVE_SHARE * getSum(excessPowers),
  };
}
