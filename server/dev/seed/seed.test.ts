import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { scans, users } from '../../src/db/schema/index.js';
import {
  createApiClient,
  fakeModel,
  logIn,
  setUpTestServer,
  testServer,
} from '../../test/index.js';
import { FREE_ACCOUNT, PRO_ACCOUNT, type TestAccount } from '../test-accounts.js';
import { seedDatabase } from './seed.js';

setUpTestServer();

let modelRequestsDuringSeed: unknown[];

beforeAll(async () => {
  await seedDatabase(testServer);
  modelRequestsDuringSeed = [
    ...fakeModel.getRequests('diagnosis'),
    ...fakeModel.getRequests('guide'),
  ];
});

async function createAccountClient({ email, password }: TestAccount) {
  const login = await logIn(email, password).expect(200);
  return { user: login.body.user, api: createApiClient(login.body.token) };
}

async function listProScanDetails() {
  const { api } = await createAccountClient(PRO_ACCOUNT);
  const page = await api.get('/scans').query({ limit: 500 }).expect(200);
  const details = [];
  for (const { id } of page.body.items) details.push((await api.get(`/scans/${id}`)).body);
  return details;
}

describe('seedDatabase', () => {
  it('calls no model', () => {
    expect(modelRequestsDuringSeed).toEqual([]);
  });

  it('creates a free account with its whole quota', async () => {
    const { user } = await createAccountClient(FREE_ACCOUNT);

    expect(user).toMatchObject({ isPro: false, usage: { scansUsed: 0 } });
  });

  it('creates a Pro account whose first bike is Commuter', async () => {
    const { user, api } = await createAccountClient(PRO_ACCOUNT);

    const bikes = await api.get('/bikes');

    expect(user.isPro).toBe(true);
    expect(bikes.body.map((bike) => bike.nickname)).toEqual(['Commuter', 'Weekender']);
  });

  it('makes the newest scan an unsafe one of the front brake pads', async () => {
    const [newestScan] = await listProScanDetails();

    expect(newestScan).toMatchObject({
      component: 'brake_pads',
      wheelPosition: 'front',
      safetyRisk: 'unsafe',
    });
  });

  it('gives every done scan, of all three kinds, a guide', async () => {
    const doneScans = (await listProScanDetails()).filter((scan) => scan.status === 'done');

    expect(new Set(doneScans.map((scan) => scan.kind)).size).toBe(3);
    expect(doneScans.filter((scan) => scan.guide === null)).toEqual([]);
  });

  it('changes nothing on a second run', async () => {
    const scansBefore = await testServer.db.select().from(scans).orderBy(scans.id);

    await seedDatabase(testServer);

    expect(await testServer.db.select().from(scans).orderBy(scans.id)).toEqual(scansBefore);
  });

  it('recreates an account whose seed was interrupted', async () => {
    await testServer.db
      .update(users)
      .set({ emailVerifiedAt: null, passwordHash: null })
      .where(eq(users.email, FREE_ACCOUNT.email));

    await seedDatabase(testServer);

    expect((await createAccountClient(FREE_ACCOUNT)).user.hasPassword).toBe(true);
  });
});
