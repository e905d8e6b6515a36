import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_json: 400,
  payload_too_large: 413,
  unauthorised: 401,
  invalid_credentials: 401,
  email_taken: 409,
  wrong_password: 403,
  reauthentication_required: 403,
  link_invalid: 400,
  link_expired: 400,
  link_used: 400,
  mail_unavailable: 503,
  rate_limited: 429,
  not_found: 404,
  bike_limit_reached: 409,
  quota_exceeded: 402,
  pro_required: 402,
  media_missing: 400,
  media_empty: 400,
  media_too_large: 413,
  media_unsupported: 415,
  media_corrupt: 422,
  image_too_many_pixels: 422,
  audio_too_short: 422,
  audio_too_long: 422,
  scan_not_failed: 409,
  scan_not_done: 409,
  guide_conflict: 409,
  model_unavailable: 503,
  billing_unavailable: 503,
  receipt_invalid: 400,
  receipt_in_use: 409,
  database_unavailable: 503,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ApiError' });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** An error whose code and message are sent to the client. Any other error becomes a 5xx. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class NotFoundError extends ApiError {
  constructor(message: string) {
    super('not_found', message);
  }
}

export class ValidationError extends ApiError {
  constructor(readonly fieldErrors: Record<string, string>) {
    super('validation_failed', `Invalid fields: ${Object.keys(fieldErrors).join(', ')}`);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSec: number) {
    super('rate_limited', `Rate limit exceeded; retry after ${retryAfterSec} s`);
  }
}
