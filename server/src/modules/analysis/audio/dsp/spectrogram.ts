import getMagnitudeSpectrum from 'fourier-transform';
import type { Signal } from './signal.js';

/** Above this, low-bitrate AAC holds little but coding noise. */
const MAX_FREQUENCY_HZ = 12_000;

export interface Spectrogram {
  /** Power, indexed by frequency bin and then by frame. */
  binPowers: Float32Array[];
  binWidthHz: number;
  frameCount: number;
  frameStepSec: number;
}

function createHannWindow(length: number): Float64Array {
  return Float64Array.from({ length }, (_, index) => Math.sin((Math.PI * index) / length) ** 2);
}

/**
 * Short-time Fourier transform with a Hann window and 50% overlap. The frame length is the power
 * of two nearest to `frameDurationSec`.
 */
export function computeSpectrogram(
  { samples, sampleRateHz }: Signal,
  frameDurationSec: number,
): Spectrogram {
  const frameLength = 2 ** Math.round(Math.log2(frameDurationSec * sampleRateHz));
  const frameStep = frameLength / 2;
  const frameCount = Math.floor(samples.length / frameStep) - 1;
  const binWidthHz = sampleRateHz / frameLength;
  const binCount = Math.min(frameLength / 2, Math.floor(MAX_FREQUENCY_HZ / binWidthHz));

  const window = createHannWindow(frameLength);
  const frame = new Float64Array(frameLength);
  const binPowers = Array.from({ length: binCount }, () => new Float32Array(frameCount));
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    for (let index = 0; index < frameLength; index++) {
      frame[index] = (samples[frameIndex * frameStep + index] ?? 0) * (window[index] ?? 0);
    }
    const magnitudes = getMagnitudeSpectrum(frame);
    binPowers.forEach((powers, bin) => {
      powers[frameIndex] = (magnitudes[bin] ?? 0) ** 2;
    });
  }
  return { binPowers, binWidthHz, frameCount, frameStepSec: frameStep / sampleRateHz };
}
