import { ApiError } from '../../../http/errors.js';

// The app records 5 to 30 s; a phone's recorder can stop slightly early or late.
const MIN_DURATION_SEC = 4.5;
const MAX_DURATION_SEC = 31;
/** A container's duration also counts the encoder's priming and padding. */
const ENCODER_PADDING_SEC = 0.25;

function createDurationError(
  code: 'audio_too_short' | 'audio_too_long',
  durationSec: number,
): ApiError {
  return new ApiError(
    code,
    `durationSec must be between ${MIN_DURATION_SEC} and ${MAX_DURATION_SEC}, received ${durationSec.toFixed(2)}`,
  );
}

/** For a duration that a header states, or that decoding has reached so far. */
export function assertProvisionalDuration(durationSec: number): void {
  if (durationSec > MAX_DURATION_SEC + ENCODER_PADDING_SEC)
    throw createDurationError('audio_too_long', durationSec);
}

export function assertDecodedDuration(durationSec: number): void {
  if (durationSec < MIN_DURATION_SEC) throw createDurationError('audio_too_short', durationSec);
  if (durationSec > MAX_DURATION_SEC) throw createDurationError('audio_too_long', durationSec);
}
