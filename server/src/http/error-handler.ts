import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailableError } from '../db/errors.js';
import {
  ApiError,
  type ApiErrorBody,
  HTTP_STATUS_BY_ERROR_CODE,
  NotFoundError,
  RateLimitError,
  ValidationError,
} from './errors.js';

/** Express and its middleware mark a malformed request with a 4xx status. */
function isClientHttpError(error: unknown): error is Error & { status: number; type?: string } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isClientHttpError(error)) {
    if (error.type === 'entity.parse.failed')
      return new ApiError('invalid_json', 'The body is not a valid JSON object');
    if (error.status === 413) return new ApiError('payload_too_large', 'The body is too large');
    if (error.status === 404) return new NotFoundError('The file does not exist');
    return new ApiError('validation_failed', error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('database_unavailable', 'The database is unreachable', { cause: error });
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}

export function handleUnknownRoute(request: Request): never {
  throw new NotFoundError(`Route ${request.method} ${request.path} does not exist`);
}

// Express recognises an error handler by its four parameters.
export function handleError(
  error: unknown,
  _request: Request,
  response: Response<ApiErrorBody>,
  _next: NextFunction,
): void {
  const apiError = toApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];
  // The request logger writes response.err.
  if (status >= 500) response.err = apiError;
  if (response.headersSent) {
    response.destroy();
    return;
  }

  if (apiError instanceof RateLimitError) response.set('Retry-After', `${apiError.retryAfterSec}`);
  // A failed sendFile() has already set the file's type.
  response
    .status(status)
    .type('json')
    .json({
      code: apiError.code,
      message: apiError.message,
      fieldErrors: apiError instanceof ValidationError ? apiError.fieldErrors : undefined,
    });
}
