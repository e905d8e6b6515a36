import { expect, it } from 'vitest';
import {
  connectUser,
  createTestUser,
  fakeModel,
  getScan,
  getScansUsed,
  setUpTestServer,
  startScan,
  startSecondProcess,
  testServer,
  waitForAnalysis,
  waitForJobs,
  waitUntil,
} from '../index.js';

setUpTestServer();

/** A job expires a few seconds after the MODEL_TIMEOUT_MS of the process that enqueued it. */
const SHORT_EXPIRY_VARIABLES = { MODEL_TIMEOUT_MS: '5000' };

async function beginShutdown(serverProcess) {
  const exitCode = serverProcess.stop('SIGTERM');
  await waitUntil(() => serverProcess.outputLines.some((line) => line.includes('Server stopping')));
  return { exitCode };
}

it('completes and charges each scan once after its process is killed during analysis', async () => {
  const secondProcess = await startSecondProcess(SHORT_EXPIRY_VARIABLES);
  const user = await createTestUser();
  fakeModel.pause('diagnosis');
  await Promise.all(Array.from({ length: 3 }, () => startScan(connectUser(user, secondProcess))));
  await fakeModel.waitForRequests('diagnosis', 3);

  await secondProcess.stop('SIGKILL');
  fakeModel.resume('diagnosis');
  await waitForJobs();

  const { items } = (await user.api.get('/scans')).body;
  expect(items.map((scan) => scan.status)).toEqual(['done', 'done', 'done']);
  expect(await getScansUsed(user)).toBe(3);
});

it('fails a scan without a charge when its last attempt expires', async () => {
  const user = await createTestUser();
  fakeModel.pause('diagnosis');
  const scanId = await startScan(user);
  await fakeModel.waitForRequests('diagnosis');

  // The job row that a process killed during the last attempt leaves.
  await testServer.db.$client.query(
    "update pgboss.job set retry_count = retry_limit, started_on = now() - interval '1 hour'",
  );

  expect(await waitForAnalysis(user, scanId)).toMatchObject({
    status: 'failed',
    errorCode: 'model_unavailable',
  });
  expect(await getScansUsed(user)).toBe(0);
});

it('finishes an active analysis before it exits on SIGTERM', async () => {
  const secondProcess = await startSecondProcess();
  const user = await createTestUser();
  fakeModel.pause('diagnosis');
  const scanId = await startScan(connectUser(user, secondProcess));
  await fakeModel.waitForRequests('diagnosis');

  const { exitCode } = await beginShutdown(secondProcess);
  fakeModel.resume('diagnosis');

  expect(await exitCode).toBe(0);
  await waitForJobs();
  expect((await getScan(user, scanId)).status).toBe('done');
  expect(fakeModel.getRequests('diagnosis')).toHaveLength(1);
});

it('answers an active request before it exits on SIGTERM', async () => {
  const user = await createTestUser();
  const scanId = await startScan(user);
  await waitForJobs();
  const secondProcess = await startSecondProcess();
  fakeModel.pause('guide');
  const responseStatus = connectUser(user, secondProcess)
    .api.post(`/scans/${scanId}/guide`)
    .then((response) => response.status);
  await fakeModel.waitForRequests('guide', 2);

  await beginShutdown(secondProcess);
  fakeModel.resume('guide');

  expect(await responseStatus).toBe(200);
});
