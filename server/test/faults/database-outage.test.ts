import { sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { getDatabaseName, runOnMaintenanceDatabase } from '../../dev/databases.js';
import { runTransaction } from '../../src/db/client.js';
import { lockUser } from '../../src/modules/account/users.js';
import {
  analyseScan,
  connectUser,
  createApiClient,
  createTestUser,
  fakeModel,
  getScansUsed,
  listMediaFiles,
  setUpTestServer,
  startScan,
  startSecondProcess,
  testServer,
  uploadScan,
  waitForAnalysis,
  waitUntil,
} from '../index.js';

setUpTestServer({ variables: { MODEL_TIMEOUT_MS: '8000' } });

async function setConnectionsAllowed(isAllowed: boolean) {
  const { DATABASE_URL } = testServer.config;
  const name = sql.identifier(getDatabaseName(DATABASE_URL));
  await runOnMaintenanceDatabase(DATABASE_URL, (db) =>
    db.execute(sql`alter database ${name} allow_connections ${sql.raw(`${isAllowed}`)}`),
  );
}

/** Refuses new connections to this file's database and ends the existing ones. */
async function beginOutage() {
  const { DATABASE_URL } = testServer.config;
  await setConnectionsAllowed(false);
  await runOnMaintenanceDatabase(DATABASE_URL, (db) =>
    waitUntil(async () => {
      const { rowCount } = await db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = ${getDatabaseName(DATABASE_URL)} and usename = current_user`);
      return rowCount === 0;
    }),
  );
}

function endOutage() {
  return setConnectionsAllowed(true);
}

afterEach(endOutage);

it('returns 503 from /health during an outage and 200 after it, from the same process', async () => {
  const api = createApiClient(undefined, (await startSecondProcess()).url);

  await beginOutage();
  const outageResponse = await api.get('/health');
  await endOutage();
  const recoveryResponse = await api.get('/health');

  expect([outageResponse.status, recoveryResponse.status]).toEqual([503, 200]);
});

it('returns database_unavailable, not 401, to a signed-in user during an outage', async () => {
  const user = await createTestUser();
  await beginOutage();

  const response = await user.api.get('/me').expect(503);

  expect(response.body.code).toBe('database_unavailable');
});

it('leaves no file when an outage begins during the transaction of an upload', async () => {
  const user = await createTestUser();
  vi.spyOn(testServer.jobQueue, 'enqueue').mockImplementation(async (transaction) => {
    await beginOutage();
    await transaction.execute(sql`select 1`);
  });

  await uploadScan(user).expect(503);

  expect(await listMediaFiles(user.id)).toEqual([]);
});

it('analyses a new scan after an outage', async () => {
  const user = await createTestUser();
  await beginOutage();
  await endOutage();

  expect((await analyseScan(user)).status).toBe('done');
});

it('completes and charges a scan once when the model replies during an outage', async () => {
  const user = await createTestUser();
  fakeModel.pause('diagnosis');
  const scanId = await startScan(user);
  await fakeModel.waitForRequests('diagnosis');
  await beginOutage();

  fakeModel.resume('diagnosis');
  await waitUntil(() => testServer.logLines.some((line) => line.includes('Job left to expire')));
  await endOutage();

  expect((await waitForAnalysis(user, scanId)).status).toBe('done');
  expect(await getScansUsed(user)).toBe(1);
});

it('returns 503 and keeps running when a connection is lost inside a transaction', async () => {
  const secondProcess = await startSecondProcess();
  const user = connectUser(await createTestUser(), secondProcess);

  const response = await runTransaction(testServer.db, async (transaction) => {
    await lockUser(transaction, user.id);
    const blockedRequest = user.api.post('/bikes').send({ nickname: 'Spare' }).then();
    await waitUntil(async () => {
      const { rowCount } = await testServer.db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event = 'transactionid'`);
      return rowCount;
    });
    return blockedRequest;
  });

  expect(response.body.code).toBe('database_unavailable');
  expect((await user.api.get('/bikes')).body).toHaveLength(1);
});
