import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/client.js';
import { users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { getUserWithUsage, tryLockUser } from '../account/users.js';
import type { AuthResponse, Credentials } from './auth.schemas.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';

export async function signUp(
  { db }: Dependencies,
  { email, password }: Credentials,
): Promise<AuthResponse> {
  const passwordHash = await hashPassword(password);

  return runTransaction(db, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError('email_taken', 'An account with this email already exists');

    const token = await createSession(transaction, user.id, 'password');
    return { token, user: await getUserWithUsage(transaction, user) };
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email or password is incorrect');
}

export async function logIn(
  { db, rateLimiters }: Dependencies,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<AuthResponse> {
  // Counted before the check and reset on success, so that parallel guesses cannot pass the limit.
  await rateLimiters.failedLogins.consume(email, clientAddress);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();
  await rateLimiters.failedLogins.reset(email, clientAddress);

  return runTransaction(db, async (transaction) => {
    // The password may have been changed or revoked while it was being verified.
    const lockedUser = await tryLockUser(transaction, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsError();

    const token = await createSession(transaction, user.id, 'password');
    return { token, user: await getUserWithUsage(transaction, user) };
  });
}
