import { resampleSignal } from './dsp/resample.js';
import type { Signal } from './dsp/signal.js';

/** The rate at which audio models take their input. */
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const MAX_INT16 = 32_767;

/** Encodes the signal as a 16 kHz, mono, 16-bit PCM WAV file. */
export function encodeWav(signal: Signal): Buffer {
  const { samples } = resampleSignal(signal, SAMPLE_RATE_HZ);
  const wav = Buffer.alloc(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);

  samples.forEach((sample, index) => {
    const clippedSample = Math.max(-1, Math.min(1, sample));
    wav.writeInt16LE(
      Math.round(clippedSample * MAX_INT16),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  });
  return wav;
}
