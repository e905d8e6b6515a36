import type { AppErrorCode } from '@/types/scan';
import { getErrorCode } from './errors';

const GENERIC_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const ERROR_MESSAGES: Partial<Record<AppErrorCode, string>> = {
  network_error: 'This needs a connection. Check your signal and try again.',
  storage_full: 'Your phone is out of space. Free some up and try again.',
  media_lost: 'The file for this scan is no longer on your phone.',
  validation_failed: 'Some of what you entered wasn’t accepted. Check it and try again.',
  unauthorised: 'You were signed out. Sign in again to continue.',
  invalid_credentials: 'That e-mail and password don’t match.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  wrong_password: 'That isn’t your current password.',
  reauthentication_required: 'To set a password, first sign in again with an e-mail link.',
  link_invalid: 'This link doesn’t work. Ask for a new one.',
  link_expired: 'This link has expired. Ask for a new one.',
  link_used: 'This link was already used. Ask for a new one.',
  mail_unavailable: 'We can’t send e-mail right now. Try again in a few minutes.',
  rate_limited: 'That was too many tries in a short time. Wait a while and try again.',
  not_found: 'This was deleted, perhaps on another phone.',
  bike_limit_reached: 'You have reached the limit of 50 bikes. Delete one to add another.',
  quota_exceeded: 'You have used this month’s free scans.',
  pro_required: 'Sound scans need Wearline Pro.',
  media_missing: 'The file didn’t arrive. Make the scan again.',
  media_empty: 'The file was empty. Make the scan again.',
  media_too_large: 'The file is too large to analyse. Make the scan again.',
  media_unsupported: 'We can’t read this kind of file. Make the scan again.',
  media_corrupt: 'The file is damaged. Make the scan again.',
  image_too_many_pixels: 'The photo is too large to analyse. Take it again.',
  audio_too_short: 'The recording is shorter than 5 seconds. Record it again.',
  audio_too_long: 'The recording is longer than 30 seconds. Record it again.',
  guide_conflict: 'This guide was just rewritten on another phone.',
  model_unavailable: 'Our analysis isn’t available right now. Try again in a few minutes.',
  billing_unavailable: 'Purchases can’t be confirmed right now. Try again later.',
  receipt_invalid: 'The store couldn’t confirm this purchase.',
  receipt_in_use: 'This purchase belongs to another Wearline account.',
};

export function getErrorCodeMessage(errorCode: AppErrorCode): string {
  return ERROR_MESSAGES[errorCode] ?? GENERIC_MESSAGE;
}

/** Explains any thrown value in the rider's words. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
