import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, and the SQLSTATEs for connection exceptions, shutdown and refused connections. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|08...|57P0.|53300|55000)$/;
/** pg raises these without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Drizzle's wrapper lists the query's parameters in its message and hides the SQLSTATE. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return (
    ('code' in cause && UNAVAILABLE_CODE_PATTERN.test(String(cause.code))) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(cause.message)
  );
}
