import { eq, lt } from 'drizzle-orm';
import {
  getOnlyRow,
  type Queryable,
  runTransaction,
  type Transaction,
} from '../../../db/client.js';
import { sessions, signInLinks, type UserRow, users } from '../../../db/schema/index.js';
import type { Dependencies } from '../../../dependencies.js';
import { ApiError } from '../../../http/errors.js';
import { hashSha256 } from '../../../infrastructure/hash.js';
import { getUserWithUsage } from '../../account/users.js';
import type { LinkAuthResponse } from '../auth.schemas.js';
import { createSession } from '../sessions.js';
import { createToken } from '../tokens.js';
import { createLinkMail } from './link-mail.js';

export const LINK_LIFETIME_MINUTES = 15;
const LINK_LIFETIME_MS = LINK_LIFETIME_MINUTES * 60 * 1000;
/** How long a link is kept after its expiry, so that it is reported as expired and not invalid. */
const LINK_RETENTION_MS = 24 * 60 * 60 * 1000;

export type LinkStatus = 'valid' | 'expired' | 'used' | 'invalid';

type Link = { status: 'valid'; email: string } | { status: Exclude<LinkStatus, 'valid'> };

export async function sendSignInLink(
  { config, db, mailer, rateLimiters }: Dependencies,
  email: string,
): Promise<void> {
  await rateLimiters.signInLinks.consume(email);

  const token = createToken();
  const now = Date.now();
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, new Date(now - LINK_RETENTION_MS)));
  await db
    .insert(signInLinks)
    .values({ tokenHash: hashSha256(token), email, expiresAt: new Date(now + LINK_LIFETIME_MS) });

  const url = `${config.PUBLIC_URL}/auth/link?token=${token}`;
  const mail = await createLinkMail(email, url, LINK_LIFETIME_MINUTES);
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    // Attempts during an outage must not lock the rider out once it is over.
    await rateLimiters.signInLinks.refund(email);
    throw new ApiError('mail_unavailable', 'The mail server did not accept the mail', {
      cause: error,
    });
  }
}

export async function inspectLink(db: Queryable, token: string): Promise<Link> {
  const [link] = await db
    .select()
    .from(signInLinks)
    .where(eq(signInLinks.tokenHash, hashSha256(token)));
  if (!link) return { status: 'invalid' };
  if (link.usedAt) return { status: 'used' };
  if (link.expiresAt <= new Date()) return { status: 'expired' };
  return { status: 'valid', email: link.email };
}

async function getValidLinkEmail(db: Queryable, token: string): Promise<string> {
  const link = await inspectLink(db, token);
  if (link.status === 'valid') return link.email;
  throw new ApiError(`link_${link.status}`, `The sign-in link is ${link.status}`);
}

/** The update changes nothing; it locks and returns an existing row. */
async function lockOrCreateUser(transaction: Transaction, email: string): Promise<UserRow> {
  return getOnlyRow(
    await transaction
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { createdAt: users.createdAt } })
      .returning(),
  );
}

/** Anyone could have signed up with this address, so their password and sessions are revoked. */
async function markEmailVerified(transaction: Transaction, userId: string): Promise<UserRow> {
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
  return getOnlyRow(
    await transaction
      .update(users)
      .set({ emailVerifiedAt: new Date(), passwordHash: null })
      .where(eq(users.id, userId))
      .returning(),
  );
}

export async function verifySignInLink(
  { db }: Dependencies,
  linkToken: string,
): Promise<LinkAuthResponse> {
  const email = await getValidLinkEmail(db, linkToken);

  return runTransaction(db, async (transaction) => {
    const lockedUser = await lockOrCreateUser(transaction, email);
    // Another request may have used the link before this one got the user's lock.
    await getValidLinkEmail(transaction, linkToken);
    await transaction
      .update(signInLinks)
      .set({ usedAt: new Date() })
      .where(eq(signInLinks.tokenHash, hashSha256(linkToken)));

    const user = lockedUser.emailVerifiedAt
      ? lockedUser
      : await markEmailVerified(transaction, lockedUser.id);
    return {
      token: await createSession(transaction, user.id, 'link'),
      user: await getUserWithUsage(transaction, user),
      passwordRevoked: user.passwordHash !== lockedUser.passwordHash,
    };
  });
}
