import { randomBytes } from 'node:crypto';

const TOKEN_LENGTH_BYTES = 32;

/** A session or link token. Store only hashSha256(token). */
export function createToken(): string {
  return randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
}
