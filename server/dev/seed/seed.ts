import { eq, sql } from 'drizzle-orm';
import { bikes, users } from '../../src/db/schema/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { deleteAccount } from '../../src/modules/account/account.service.js';
import { signUp } from '../../src/modules/auth/auth.service.js';
import { grantPro } from '../../src/modules/subscription/subscription.service.js';
import { FREE_ACCOUNT, PRO_ACCOUNT, type TestAccount } from '../test-accounts.js';
import { BIKE_HISTORIES } from './history.js';
import { getPastDate } from './past-date.js';
import { seedBike } from './seed-bike.js';

const PRO_ACCOUNT_AGE_DAYS = 360;
const PRO_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

async function seedProHistory(dependencies: Dependencies, userId: string): Promise<void> {
  const { db } = dependencies;
  await grantPro(db, userId, new Date(Date.now() + PRO_DURATION_MS));
  for (const history of BIKE_HISTORIES) await seedBike(dependencies, userId, history);

  const createdAt = getPastDate(PRO_ACCOUNT_AGE_DAYS);
  await db.update(users).set({ createdAt }).where(eq(users.id, userId));
  await db
    .update(bikes)
    .set({ createdAt: sql`${bikes.createdAt} - make_interval(days => ${PRO_ACCOUNT_AGE_DAYS})` })
    .where(eq(bikes.userId, userId));
}

/** emailVerifiedAt is set last, so an account without it is left from an interrupted seed. */
async function seedAccount(
  dependencies: Dependencies,
  account: TestAccount,
  seedContent?: (dependencies: Dependencies, userId: string) => Promise<void>,
): Promise<void> {
  const { db } = dependencies;
  const [existingUser] = await db.select().from(users).where(eq(users.email, account.email));
  if (existingUser?.emailVerifiedAt) return;
  if (existingUser) await deleteAccount(dependencies, existingUser.id);

  const { user } = await signUp(dependencies, account);
  await seedContent?.(dependencies, user.id);
  // A verified address also keeps its password after a sign-in by link.
  await db.update(users).set({ emailVerifiedAt: new Date() }).where(eq(users.id, user.id));
}

/** Creates each test account that does not exist, and leaves an existing one as it is. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await seedAccount(dependencies, FREE_ACCOUNT);
  await seedAccount(dependencies, PRO_ACCOUNT, seedProHistory);
}
