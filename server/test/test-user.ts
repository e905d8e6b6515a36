import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { users } from '../src/db/schema/index.js';
import { testServer } from './test-server.js';

export const TEST_PASSWORD = 'correct horse battery';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createApiClient(token?: string, url = testServer.url) {
  const client = supertest.agent(url);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function signUp(email: string, password = TEST_PASSWORD) {
  return createApiClient().post('/auth/signup').send({ email, password });
}

export function logIn(email: string, password = TEST_PASSWORD) {
  return createApiClient().post('/auth/login').send({ email, password });
}

export async function setProExpiry(userId: string, proExpiresAt: Date | null) {
  await testServer.db.update(users).set({ proExpiresAt }).where(eq(users.id, userId));
}

/** Signs up a user with one bike. `api` sends that user's token. */
export async function createTestUser({ isPro = false, bike = {} } = {}) {
  const email = createTestEmail();
  const signup = await signUp(email).expect(201);
  const { token, user } = signup.body;
  if (isPro) await setProExpiry(user.id, new Date('2100-01-01'));

  const api = createApiClient(token);
  const bikeId = await createTestBike({ api }, bike);
  return { id: user.id as string, email, token: token as string, api, bikeId };
}

export async function createTestBike({ api }, fields: object = {}): Promise<string> {
  const response = await api
    .post('/bikes')
    .send({ nickname: 'Commuter', ...fields })
    .expect(201);
  return response.body.id;
}

export async function getScansUsed({ api }: TestUser): Promise<number> {
  const response = await api.get('/me').expect(200);
  return response.body.usage.scansUsed;
}

export function submitFakeReceipt({ api }, expiresAt: string, purchaseId: string = randomUUID()) {
  return api.post('/subscription').send({ receipt: `fake-receipt|${purchaseId}|${expiresAt}` });
}
