import { ApiError, type ApiErrorBody } from '../../../http/errors.js';
import { decodeAac } from './aac-decoder.js';
import { computeAcousticFeatures } from './acoustic-features.js';
import type { AcousticFeatures } from './audio.schemas.js';
import { getDurationSec } from './dsp/signal.js';
import { assertDecodedDuration } from './duration-limits.js';
import { readM4a, writeM4a } from './m4a.js';
import { encodeWav } from './wav.js';

/** A .ts path when the server runs from source, and a .js path when it is built. */
export const AUDIO_WORKER_PATH = import.meta.filename;

/** The error is a value because an ApiError loses its class and code between threads. */
export type ProcessedRecording =
  | { m4a: Uint8Array; durationSec: number; acousticFeatures: AcousticFeatures }
  | { error: ApiErrorBody };

export default async function processRecording(upload: Uint8Array): Promise<ProcessedRecording> {
  try {
    const track = await readM4a(upload);
    const signal = await decodeAac(track);
    const durationSec = getDurationSec(signal);
    assertDecodedDuration(durationSec);
    return {
      m4a: await writeM4a(track),
      durationSec,
      acousticFeatures: computeAcousticFeatures(signal),
    };
  } catch (error) {
    if (error instanceof ApiError) return { error: { code: error.code, message: error.message } };
    // The demuxer and the decoder report malformed input as plain errors.
    return {
      error: { code: 'media_corrupt', message: `media is a damaged m4a file (${String(error)})` },
    };
  }
}

/** convertToWav() calls this by name. */
export async function transcodeToWav(m4a: Uint8Array): Promise<Uint8Array> {
  return encodeWav(await decodeAac(await readM4a(m4a)));
}
