import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.js';
import { type UserRow, users } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import type { User } from './account.schemas.js';
import { FREE_SCAN_LIMIT, getNextMonthStart, getScansUsed, getUsageMonth, isPro } from './usage.js';

export function toUser(user: UserRow, scansUsed: number, now: Date): User {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt,
    isPro: isPro(user, now),
    proExpiresAt: user.proExpiresAt,
    hasPassword: user.passwordHash !== null,
    usage: {
      month: getUsageMonth(now),
      scansUsed,
      scanLimit: isPro(user, now) ? null : FREE_SCAN_LIMIT,
      resetsAt: getNextMonthStart(now),
    },
  };
}

export async function getUserWithUsage(db: Queryable, user: UserRow): Promise<User> {
  const now = new Date();
  return toUser(user, await getScansUsed(db, user.id, getUsageMonth(now)), now);
}

/**
 * The first statement of every transaction that writes several of a user's rows. It serialises
 * limit checks, and the fixed lock order prevents deadlocks with account deletion.
 */
export async function tryLockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

/** tryLockUser() for a request, whose account may have been deleted since it was authenticated. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await tryLockUser(transaction, userId);
  if (!user) throw new ApiError('unauthorised', `User ${userId} no longer exists`);
  return user;
}
