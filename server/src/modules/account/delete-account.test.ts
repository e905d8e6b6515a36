import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import {
  analyseScan,
  createTestUser,
  fakeModel,
  listMediaFiles,
  logIn,
  requestLinkToken,
  setUpTestServer,
  signUp,
  startScan,
  submitFakeReceipt,
  TEST_PASSWORD,
  testServer,
  type TestUser,
  uploadScan,
  waitForJobs,
  waitUntil,
} from '../../../test/index.js';

setUpTestServer();

/** Every row of every table, apart from the counter of the tests' own client address. */
async function dumpDatabase(): Promise<string[]> {
  const client = testServer.db.$client;
  const { rows: tables } = await client.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname = 'public'",
  );
  const dump = [];
  for (const name of [...tables.map((table) => table.name), 'pgboss.job', 'pgboss.archive']) {
    const { rows } = await client.query(`select entry::text from ${name} entry`);
    dump.push(...rows.map(({ entry }) => `${name} ${entry}`));
  }
  return dump.filter((row) => !row.startsWith('public.rate_limits (auth:')).sort();
}

async function createUserWithData(): Promise<TestUser> {
  const user = await createTestUser();
  const { api, email, bikeId } = user;
  const scan = await analyseScan(user);
  await waitForJobs();
  await requestLinkToken(email);
  await logIn(email, 'wrong').expect(401);
  await api
    .put('/account/password')
    .send({ currentPassword: 'wrong', newPassword: TEST_PASSWORD })
    .expect(403);
  await submitFakeReceipt(user, '2100-01-01T00:00:00Z').expect(200);
  await api
    .post('/service-records')
    .send({
      id: randomUUID(),
      bikeId,
      scanId: scan.id,
      component: 'chain',
      serviceAction: 'replaced',
      performedAt: new Date(),
    })
    .expect(201);
  return user;
}

describe('DELETE /account', () => {
  it("deletes all of the user's rows and none of another user's", async () => {
    await createUserWithData();
    const rowsWithoutUser = await dumpDatabase();
    const user = await createUserWithData();

    await user.api.delete('/account').expect(204);

    expect(await dumpDatabase()).toEqual(rowsWithoutUser);
  });

  it("deletes all of the user's files and none of another user's", async () => {
    const [user, otherUser] = [await createUserWithData(), await createUserWithData()];

    await user.api.delete('/account').expect(204);

    expect(await listMediaFiles(user.id)).toEqual([]);
    expect(await listMediaFiles(otherUser.id)).toHaveLength(2);
  });

  it.each(['diagnosis', 'guide'] as const)(
    'leaves no row, job or file while a %s request is in progress',
    async (schemaName) => {
      const rowsWithoutUser = await dumpDatabase();
      const user = await createTestUser();
      fakeModel.pause(schemaName);
      await startScan(user);
      await fakeModel.waitForRequests(schemaName);

      await user.api.delete('/account').expect(204);

      expect(await dumpDatabase()).toEqual(rowsWithoutUser);
      expect(await listMediaFiles(user.id)).toEqual([]);
    },
  );

  it('stores nothing from a diagnosis that arrives after the deletion', async () => {
    const rowsWithoutUser = await dumpDatabase();
    const user = await createTestUser();
    fakeModel.pause('diagnosis');
    await startScan(user);
    await fakeModel.waitForRequests('diagnosis');
    await user.api.delete('/account').expect(204);
    // The job has no row left to wait for; waking the guide worker is its last step.
    const wakeWorker = vi.spyOn(testServer.jobQueue, 'wakeWorker');

    fakeModel.resume('diagnosis');
    await waitUntil(() => wakeWorker.mock.calls.length > 0);

    expect(await dumpDatabase()).toEqual(rowsWithoutUser);
  });

  it('leaves no directory from an upload that is stored after the deletion', async () => {
    const user = await createTestUser();
    const { mediaStorage } = testServer;
    const saveMedia = mediaStorage.saveMedia.bind(mediaStorage);
    vi.spyOn(mediaStorage, 'saveMedia').mockImplementationOnce(async (mediaPath, file) => {
      await user.api.delete('/account').expect(204);
      return saveMedia(mediaPath, file);
    });

    await uploadScan(user).expect(401);

    expect(await readdir(mediaStorage.rootDirectory)).not.toContain(user.id);
  });

  it('keeps the account when its files cannot be deleted', async () => {
    const user = await createTestUser();
    vi.spyOn(testServer.mediaStorage, 'deleteUserMedia').mockRejectedValueOnce(new Error('EACCES'));

    await user.api.delete('/account').expect(500);

    await user.api.get('/me').expect(200);
  });

  it('ends the session', async () => {
    const user = await createTestUser();

    await user.api.delete('/account').expect(204);

    await user.api.get('/me').expect(401);
  });

  it('frees the email for a new account', async () => {
    const { api, email } = await createTestUser();

    await api.delete('/account').expect(204);

    await signUp(email).expect(201);
  });
});
