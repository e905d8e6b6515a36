import type { AppErrorCode } from '@/types/scan';

interface AppErrorOptions extends ErrorOptions {
  status?: number;
  fieldErrors?: Record<string, string>;
}

/** A failure whose `code` can be explained to the rider with `getErrorMessage`. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly status: number | undefined;
  readonly fieldErrors: Record<string, string>;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = options.status;
    this.fieldErrors = options.fieldErrors ?? {};
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected_error';
}

/** True when the server refused the request itself, so that resending it unchanged is useless. */
export function isRequestRefused(error: unknown): boolean {
  const status = error instanceof AppError ? error.status : undefined;
  return status !== undefined && status >= 400 && status < 500 && status !== 401 && status !== 408;
}

/** For a deletion: a resource that is already gone counts as deleted. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== 'not_found') throw error;
}
