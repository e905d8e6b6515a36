import { vi } from 'vitest';

const TIMEOUT_MS = 40_000;
const POLLING_INTERVAL_MS = 25;

/** Polls until the condition returns a truthy value, and returns that value. */
export function waitUntil<Value>(condition: () => Value | Promise<Value>) {
  return vi.waitUntil(condition, { timeout: TIMEOUT_MS, interval: POLLING_INTERVAL_MS });
}
