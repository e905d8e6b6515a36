import { and, eq, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { type SessionRow, sessions, usageMonths, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { hashSha256 } from '../../infrastructure/hash.js';
import type { User } from '../account/account.schemas.js';
import { getUsageMonth } from '../account/usage.js';
import { toUser } from '../account/users.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** lastUsedAt is written at most this often, so that most requests only read. */
const SESSION_REFRESH_INTERVAL_MS = DAY_MS;

declare global {
  namespace Express {
    interface Request {
      /** Set on the routes under AUTHENTICATED_PATHS only. */
      auth: { userId: string; user: User; session: SessionRow };
    }
  }
}

export function createAuthenticator({ db }: Dependencies): RequestHandler {
  // Joining the usage lets GET /me answer from this one query.
  const sessionQuery = db
    .select({ session: sessions, user: users, scansUsed: usageMonths.scansUsed })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      usageMonths,
      and(eq(usageMonths.userId, users.id), eq(usageMonths.month, sql.placeholder('month'))),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new ApiError('unauthorised', 'The Authorization header has no Bearer token');

    const now = new Date();
    const tokenHash = hashSha256(token);
    const [row] = await sessionQuery.execute({ tokenHash, month: getUsageMonth(now) });
    if (!row) throw new ApiError('unauthorised', 'The session does not exist');

    const { session, user, scansUsed } = row;
    const idleTimeMs = now.getTime() - session.lastUsedAt.getTime();
    if (idleTimeMs > SESSION_IDLE_TIMEOUT_MS)
      throw new ApiError('unauthorised', 'The session has expired');
    if (idleTimeMs > SESSION_REFRESH_INTERVAL_MS) {
      await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
    }

    request.auth = { userId: user.id, user: toUser(user, scansUsed ?? 0, now), session };
    // A phone's HTTP cache would keep the response after sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  };
}
