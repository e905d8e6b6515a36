import { getErrorMessage } from './errorMessages';
import { AppError } from './errors';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const EMAIL_PATTERN = /^[^\s@]+@([^\s@.,]+\.)+[^\s@.,]{2,}$/;

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail like name@example.com.';
export const PASSWORD_HINT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function getEmailError(email: string): string | null {
  if (email.trim() === '') return 'Enter your e-mail.';
  return EMAIL_PATTERN.test(email.trim()) ? null : INVALID_EMAIL_MESSAGE;
}

export function getPasswordError(password: string): string | null {
  if (password.length < MIN_PASSWORD_LENGTH) return PASSWORD_HINT;
  if (password.length > MAX_PASSWORD_LENGTH)
    return `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
  return null;
}

/** The message for the e-mail field, when `error` is the server's refusal of that address. */
export function getRejectedEmailError(error: unknown): string | null {
  if (!(error instanceof AppError)) return null;
  if (error.code === 'email_taken') return getErrorMessage(error);
  return error.fieldErrors.email ? INVALID_EMAIL_MESSAGE : null;
}
