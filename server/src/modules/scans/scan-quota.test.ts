import { expect, it } from 'vitest';
import {
  analyseScan,
  createTestUser,
  fakeModel,
  getScansUsed,
  listMediaFiles,
  setSystemTime,
  setUpTestServer,
  startScan,
  type TestUser,
  uploadScan,
  waitForAnalysis,
  waitForJobs,
} from '../../../test/index.js';

// In UTC+14, the last hours of a UTC month already belong to the next month.
process.env.PGOPTIONS = '-c TimeZone=Pacific/Kiritimati';
process.env.TZ = 'Pacific/Kiritimati';

setUpTestServer();

function analyseScans(user: TestUser, scanCount: number) {
  return Promise.all(Array.from({ length: scanCount }, () => analyseScan(user)));
}

async function createFailedScan(user: TestUser) {
  fakeModel.setDiagnosis({ recognised: false });
  const scan = await analyseScan(user);
  fakeModel.setDiagnosis({});
  return scan;
}

it('returns 402 quota_exceeded when scansUsed equals the limit', async () => {
  const user = await createTestUser();
  await analyseScans(user, 3);

  const response = await uploadScan(user).expect(402);

  expect(response.body.code).toBe('quota_exceeded');
});

it('gives 3 done scans and 3 diagnosis calls for 50 simultaneous uploads', async () => {
  const user = await createTestUser();

  const responses = await Promise.all(Array.from({ length: 50 }, () => uploadScan(user)));
  await waitForJobs();

  const { items } = (await user.api.get('/scans')).body;
  expect(items.map((scan) => scan.status)).toEqual(['done', 'done', 'done']);
  expect(fakeModel.getRequests('diagnosis')).toHaveLength(3);
  expect(responses.filter(({ status }) => status === 402)).toHaveLength(47);
});

it('keeps no file of a simultaneous upload that exceeds the quota', async () => {
  const user = await createTestUser();

  await Promise.all(Array.from({ length: 10 }, () => uploadScan(user)));

  const thumbnails = (await listMediaFiles(user.id)).filter((name) => name.includes('thumbnail'));
  expect(thumbnails).toHaveLength(3);
});

it('counts analysing scans against the limit', async () => {
  const user = await createTestUser();
  fakeModel.pause('diagnosis');
  await Promise.all([startScan(user), startScan(user), startScan(user)]);

  const response = await uploadScan(user);

  expect(response.status).toBe(402);
});

it('does not count a failed scan', async () => {
  const user = await createTestUser();
  await analyseScan(user);

  await createFailedScan(user);

  expect(await getScansUsed(user)).toBe(1);
});

it('does not restore usage when a scan is deleted', async () => {
  const user = await createTestUser();
  const scan = await analyseScan(user);

  await user.api.delete(`/scans/${scan.id}`).expect(204);

  expect(await getScansUsed(user)).toBe(1);
});

it('applies no limit to a Pro user', async () => {
  const user = await createTestUser({ isPro: true });
  await analyseScans(user, 3);

  expect((await analyseScan(user)).status).toBe('done');
});

it('returns 402 pro_required for an audio scan by a free user', async () => {
  const user = await createTestUser();

  const response = await uploadScan(user, { kind: 'audio', component: 'brakes' }).expect(402);

  expect(response.body.code).toBe('pro_required');
});

it('charges the month of the upload, not that of createdAt', async () => {
  const user = await createTestUser();

  await analyseScan(user, { createdAt: '2020-01-15T00:00:00Z' });

  expect(await getScansUsed(user)).toBe(1);
});

it('accepts an upload again at the start of the next UTC month', async () => {
  setSystemTime('2030-01-31T23:59:59Z');
  const user = await createTestUser();
  await analyseScans(user, 3);

  setSystemTime('2030-02-01T00:00:00Z');

  expect((await uploadScan(user)).status).toBe(202);
});

it('charges an upload at 23:59:59 UTC to that month when it completes in the next', async () => {
  setSystemTime('2030-01-31T23:59:59Z');
  const user = await createTestUser();
  fakeModel.pause('diagnosis');
  const scanId = await startScan(user);

  setSystemTime('2030-02-01T00:00:03Z');
  fakeModel.resume('diagnosis');
  await waitForAnalysis(user, scanId);

  const februaryScansUsed = await getScansUsed(user);
  setSystemTime('2030-01-31T23:59:59Z');
  const januaryScansUsed = await getScansUsed(user);
  expect({ januaryScansUsed, februaryScansUsed }).toEqual({
    januaryScansUsed: 1,
    februaryScansUsed: 0,
  });
});

it('returns 402 for a retry when the quota is used up', async () => {
  const user = await createTestUser();
  const failedScan = await createFailedScan(user);
  await analyseScans(user, 3);

  const response = await user.api.post(`/scans/${failedScan.id}/retry`).expect(402);

  expect(response.body.code).toBe('quota_exceeded');
});

it('charges a retry to the month of the retry', async () => {
  setSystemTime('2030-01-20T12:00:00Z');
  const user = await createTestUser();
  const failedScan = await createFailedScan(user);

  setSystemTime('2030-02-10T12:00:00Z');
  await user.api.post(`/scans/${failedScan.id}/retry`).expect(202);
  await waitForAnalysis(user, failedScan.id);

  expect(await getScansUsed(user)).toBe(1);
});
