import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same accented character in different ways.
function normalisePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Argon2id with the library's defaults (19 MiB, 2 iterations), which are OWASP's. */
export async function hashPassword(password: string): Promise<string> {
  return hash(normalisePassword(password));
}

/** Takes as long without a passwordHash, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalisePassword(password));
  await hashPassword(password);
  return false;
}
