interface ModelErrorDetails {
  code: 'model_unavailable' | 'invalid_model_response';
  /** Whether the same request may succeed when it is repeated. */
  isTransient: boolean;
  retryAfterSec?: number;
}

/** Its message is logged, so it never quotes the endpoint's response, which may echo the request. */
export class ModelError extends Error {
  readonly code: ModelErrorDetails['code'];
  readonly isTransient: boolean;
  readonly retryAfterSec?: number;

  constructor(message: string, { code, isTransient, retryAfterSec }: ModelErrorDetails) {
    super(message);
    this.code = code;
    this.isTransient = isTransient;
    this.retryAfterSec = retryAfterSec;
  }
}

export class InvalidModelReplyError extends ModelError {
  constructor(message: string) {
    // Replies are sampled, so the next one may be valid.
    super(message, { code: 'invalid_model_response', isTransient: true });
  }
}
