import { onlineManager } from '@tanstack/react-query';
import { createBackgroundTask } from './backgroundTask';

let abortController;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  abortController = new AbortController();
});

afterEach(() => jest.useRealTimers());

it('doubles the delay after each failure', async () => {
  const runTimesMs = [];
  const startTimeMs = Date.now();
  createBackgroundTask(async () => {
    runTimesMs.push(Date.now() - startTimeMs);
    throw new Error('Task failed');
  }, abortController.signal)();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(runTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
});

it('merges the starts during a run into one more run', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const startTask = createBackgroundTask(runTask, abortController.signal);

  startTask();
  startTask();
  startTask();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('does not run while offline', () => {
  const runTask = jest.fn();
  onlineManager.setOnline(false);

  createBackgroundTask(runTask, abortController.signal)();

  expect(runTask).not.toHaveBeenCalled();
});

it('cancels the next run when the signal aborts', async () => {
  const runTask = jest.fn().mockResolvedValue(1_000);
  createBackgroundTask(runTask, abortController.signal)();
  await jest.advanceTimersByTimeAsync(500);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});
