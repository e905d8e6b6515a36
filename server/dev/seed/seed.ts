import type { Dependencies } from '../../src/dependencies.js';
import { users } from '../../src/db/schema/index.js';
import { signUp } from '../../src/modules/auth/auth.service.js';
import { createBike } from '../../src/modules/bikes/bikes.service.js';
import { grantPro } from '../../src/modules/subscription/subscription.service.js';
import { FREE_ACCOUNT, PRO_ACCOUNT } from '../test-accounts.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Does nothing once the database has a user. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  if ((await dependencies.db.$count(users)) > 0) return;

  await signUp(dependencies, FREE_ACCOUNT);
  const { user } = await signUp(dependencies, PRO_ACCOUNT);
  await grantPro(dependencies.db, user.id, new Date(Date.now() + YEAR_MS));
  await createBike(dependencies, user.id, {
    nickname: 'Commuter',
    make: 'Tern',
    model: 'GSD',
    motorPosition: 'mid',
  });
  await createBike(dependencies, user.id, { nickname: 'Weekender', motorPosition: 'hub' });
}
