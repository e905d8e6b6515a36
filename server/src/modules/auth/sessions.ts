import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { type SessionRow, sessions } from '../../db/schema/index.js';
import { hashSha256 } from '../../infrastructure/hash.js';
import { createToken } from './tokens.js';

/** Returns the session's token. */
export async function createSession(
  db: Queryable,
  userId: string,
  signInMethod: SessionRow['signInMethod'],
): Promise<string> {
  const token = createToken();
  const now = new Date();
  await db.insert(sessions).values({
    tokenHash: hashSha256(token),
    userId,
    signInMethod,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

export async function deleteSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
