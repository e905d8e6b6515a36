import { and, eq, ne } from 'drizzle-orm';
import { runTransaction } from '../../db/client.js';
import { scans, type SessionRow, sessions, signInLinks, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { deleteRateLimits } from '../../infrastructure/rate-limiter.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import type { PasswordInput } from './account.schemas.js';
import { lockUser } from './users.js';

const RECENT_SIGN_IN_MS = 15 * 60 * 1000;

function assertRecentLinkSignIn({ signInMethod, createdAt }: SessionRow): void {
  if (signInMethod === 'link' && Date.now() - createdAt.getTime() <= RECENT_SIGN_IN_MS) return;
  throw new ApiError(
    'reauthentication_required',
    'currentPassword is required unless the session began with a link in the last 15 minutes',
  );
}

async function assertCurrentPassword(
  { db, rateLimiters }: Dependencies,
  userId: string,
  currentPassword: string,
): Promise<void> {
  // Counted before the check and reset on success, so that parallel guesses cannot pass the limit.
  await rateLimiters.failedPasswordChanges.consume(userId);
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!(await verifyPassword(user?.passwordHash ?? null, currentPassword))) {
    throw new ApiError('wrong_password', 'currentPassword is incorrect');
  }
  await rateLimiters.failedPasswordChanges.reset(userId);
}

/** Revokes every other session of the user. */
export async function setPassword(
  dependencies: Dependencies,
  session: SessionRow,
  { currentPassword, newPassword }: PasswordInput,
): Promise<void> {
  const { userId, tokenHash } = session;
  if (currentPassword === undefined) assertRecentLinkSignIn(session);
  else await assertCurrentPassword(dependencies, userId, currentPassword);
  const passwordHash = await hashPassword(newPassword);

  await runTransaction(dependencies.db, async (transaction) => {
    await lockUser(transaction, userId);
    // A link sign-in or another password change may have revoked this session in the meantime.
    const sessionCount = await transaction.$count(sessions, eq(sessions.tokenHash, tokenHash));
    if (sessionCount === 0) throw new ApiError('unauthorised', 'The session was revoked');

    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
  });
}

export async function deleteAccount(
  { db, jobQueue, mediaStorage }: Dependencies,
  userId: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const userScans = await transaction
      .select({ id: scans.id })
      .from(scans)
      .where(eq(scans.userId, userId));

    // These three have no foreign key to the user; every other row goes by cascade.
    await jobQueue.deleteJobs(
      transaction,
      userScans.map((scan) => scan.id),
    );
    await deleteRateLimits(transaction, [userId, email]);
    await transaction.delete(signInLinks).where(eq(signInLinks.email, email));
    await transaction.delete(users).where(eq(users.id, userId));

    // Before the commit: if this fails, the account remains and the rider can repeat the request.
    await mediaStorage.deleteUserMedia(userId);
  });
}
