export const MIN_RECORDING_MS = 5_000;
export const MAX_RECORDING_MS = 30_000;
export const SILENCE_DBFS = -160;
export const WAVEFORM_BAR_COUNT = 48;

const METER_FLOOR_DBFS = -60;
const QUIET_LEVEL = 0.15;

/** Maps a microphone reading to the height of a meter bar, from 0 to 1. */
export function getMeterLevel(levelDbfs: number): number {
  return Math.min(Math.max(1 - levelDbfs / METER_FLOOR_DBFS, 0), 1);
}

/** Judges by the peak, because sparse clicks in a quiet room are a good recording. */
export function isRecordingQuiet(levels: readonly number[]): boolean {
  return levels.every((level) => level < QUIET_LEVEL);
}

/** Reduces `levels` to at most `barCount` values, keeping the peak of each interval. */
export function downsampleLevels(levels: readonly number[], barCount: number): number[] {
  const length = Math.min(barCount, levels.length);
  return Array.from({ length }, (_, index) => {
    const start = Math.floor((index * levels.length) / length);
    const end = Math.floor(((index + 1) * levels.length) / length);
    return Math.max(...levels.slice(start, end));
  });
}

/** "0:07". */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
