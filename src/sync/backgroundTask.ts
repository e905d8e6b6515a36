import { onlineManager } from '@tanstack/react-query';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Resolves to a delay in milliseconds to run again after it. */
type TaskFunction = () => Promise<number | void>;

/**
 * Returns a function that starts the task. Runs never overlap: a start during a run causes one
 * more run. A run that rejects is retried with exponential backoff. Nothing runs offline or after
 * `signal` aborts.
 */
export function createBackgroundTask(runTask: TaskFunction, signal: AbortSignal): () => void {
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(): Promise<number | void> {
    try {
      const delayMs = await runTask();
      failureCount = 0;
      return delayMs;
    } catch {
      return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    }
  }

  async function startTask(): Promise<void> {
    if (signal.aborted || !onlineManager.isOnline()) return;
    isRerunRequested = isRunning;
    if (isRunning) return;

    clearTimeout(timer);
    isRunning = true;
    const delayMs = await runOnce();
    isRunning = false;

    if (isRerunRequested) await startTask();
    else if (delayMs !== undefined && !signal.aborted) timer = setTimeout(startTask, delayMs);
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return () => void startTask();
}
