import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { unwrapQueryError } from '../db/errors.js';

export type { Logger };

/** An allow list: errors carry request bodies, query parameters and row values in other fields. */
export function serialiseError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Log an error as `logger.error({ err: error }, 'message')`; only the key `err` is filtered. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
