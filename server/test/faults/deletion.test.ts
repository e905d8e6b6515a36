import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { guides, issues, scans, usageMonths } from '../../src/db/schema/index.js';
import {
  createTestUser,
  fakeModel,
  listMediaFiles,
  setUpTestServer,
  startScan,
  testServer,
  type TestUser,
  uploadScan,
  waitForJobs,
} from '../index.js';

setUpTestServer();

async function listRemainingData(user: TestUser, scanId: string) {
  const { db } = testServer;
  return [
    ...(await db.select().from(scans).where(eq(scans.id, scanId))),
    ...(await db.select().from(issues).where(eq(issues.scanId, scanId))),
    ...(await db.select().from(guides).where(eq(guides.scanId, scanId))),
    ...(await listMediaFiles(user.id)),
  ];
}

function listErrorLogLines() {
  return testServer.logLines.filter((line) => line.includes('"level":50'));
}

describe.each([
  ['scan', (_user, scanId) => `/scans/${scanId}`],
  ['bike', (user) => `/bikes/${user.bikeId}`],
  ['account', () => '/account'],
])('deleting the %s', (_resource, getPath) => {
  async function deleteDuringModelRequest(schemaName: 'diagnosis' | 'guide') {
    const user = await createTestUser();
    fakeModel.pause(schemaName);
    const scanId = await startScan(user);
    await fakeModel.waitForRequests(schemaName);

    await user.api.delete(getPath(user, scanId)).expect(204);
    fakeModel.resume(schemaName);
    await waitForJobs();
    return { user, scanId };
  }

  it.each(['diagnosis', 'guide'])(
    'during the %s request leaves no data and no error',
    async (schemaName) => {
      const { user, scanId } = await deleteDuringModelRequest(schemaName);

      expect(await listRemainingData(user, scanId)).toEqual([]);
      expect(listErrorLogLines()).toEqual([]);
    },
  );

  it('during the diagnosis request is not charged', async () => {
    const { user } = await deleteDuringModelRequest('diagnosis');

    expect(await testServer.db.$count(usageMonths, eq(usageMonths.userId, user.id))).toBe(0);
  });

  it('during a regeneration gives that request a 4xx', async () => {
    const user = await createTestUser();
    const scanId = await startScan(user);
    await waitForJobs();
    fakeModel.pause('guide');
    const regeneration = user.api.post(`/scans/${scanId}/guide`).then();
    await fakeModel.waitForRequests('guide', 2);

    await user.api.delete(getPath(user, scanId)).expect(204);
    fakeModel.resume('guide');

    expect((await regeneration).clientError).toBe(true);
  });
});

it('leaves no file when an account is deleted among simultaneous uploads and analyses', async () => {
  const user = await createTestUser({ isPro: true });
  const uploads = Array.from({ length: 20 }, () => uploadScan(user).then());
  await Promise.race(uploads);

  await user.api.delete('/account').expect(204);
  await Promise.all(uploads);
  await waitForJobs();

  expect(await listMediaFiles(user.id)).toEqual([]);
});
