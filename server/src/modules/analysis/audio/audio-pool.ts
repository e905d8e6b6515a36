import { Piscina } from 'piscina';
import { ApiError } from '../../../http/errors.js';
import type { PreparedMedia } from '../analysis.types.js';
import { AUDIO_WORKER_PATH, type ProcessedRecording } from './audio.worker.js';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
const MAX_THREAD_HEAP_MB = 256;
/** A task takes under a second; this frees a thread that a malformed file keeps busy. */
const TASK_TIMEOUT_MS = 30_000;

// Threads start on first use and do not keep the process alive, so the pool needs no shutdown.
const pool = new Piscina({
  filename: AUDIO_WORKER_PATH,
  minThreads: 0,
  maxThreads: MAX_THREAD_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
});

/** Validates and measures an upload in a worker thread, and removes its metadata. */
export async function prepareAudio(upload: Buffer): Promise<PreparedMedia> {
  const recording: ProcessedRecording = await pool.run(upload, {
    signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
  });
  if ('error' in recording) throw new ApiError(recording.error.code, recording.error.message);

  const { m4a, durationSec, acousticFeatures } = recording;
  return {
    file: { extension: 'm4a', content: Buffer.from(m4a) },
    scanColumns: { durationSec: Math.round(durationSec), acousticFeatures },
  };
}

export async function convertToWav(m4a: Buffer): Promise<Buffer> {
  const wav: Uint8Array = await pool.run(m4a, { name: 'transcodeToWav' });
  return Buffer.from(wav);
}
