import { waitFor } from '@testing-library/react-native';
import { buildScan, buildServiceRecord, getDateDaysAgo, USER_ID } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { launchSession, waitUntilFetched } from '@test/testSession';
import { addUnsyncedChange, getUnsyncedChanges } from '@/stores/unsyncedChangesStore';
import { getCachedScan } from './cacheUpdates';
import { queryKeys } from './queries';

function buildStepChange({ guide }) {
  return {
    type: 'step_completion',
    userId: USER_ID,
    scanId: guide.scanId,
    guideId: guide.id,
    stepId: guide.steps[0].id,
    done: true,
    updatedAt: getDateDaysAgo(0),
  };
}

async function waitUntilSynced() {
  await waitFor(() => expect(getUnsyncedChanges()).toEqual([]));
}

it('sends a step completion with the time at which the rider made it', async () => {
  const scan = buildScan();
  mockApi({ scans: [scan] });
  const change = { ...buildStepChange(scan), updatedAt: getDateDaysAgo(0.5) };
  await addUnsyncedChange(change);
  const request = interceptApi()
    .patch(`/guides/${scan.guide.id}/steps`, {
      steps: [{ id: change.stepId, done: true, updatedAt: change.updatedAt }],
    })
    .reply(200, scan.guide);

  await launchSession();
  await waitUntilSynced();

  expect(request.isDone()).toBe(true);
});

it('caches the guide that the server returns for a step completion', async () => {
  const scan = buildScan();
  mockApi({ scans: [scan] });
  const session = await launchSession();
  await waitFor(() => expect(getCachedScan(session.queryClient, scan.id)).toBeDefined());
  const guide = { ...scan.guide, steps: scan.guide.steps.map((step) => ({ ...step, done: true })) };
  interceptApi().patch(`/guides/${guide.id}/steps`).reply(200, guide);

  await addUnsyncedChange(buildStepChange(scan));
  session.syncNow();
  await waitUntilSynced();

  expect(getCachedScan(session.queryClient, scan.id).guide).toEqual(guide);
});

it('keeps only the latest change to a step', async () => {
  const change = buildStepChange(buildScan());

  await addUnsyncedChange(change);
  await addUnsyncedChange({ ...change, done: false });

  expect(getUnsyncedChanges()).toMatchObject([{ done: false }]);
});

it('drops the step completions of a replaced guide', async () => {
  const scan = buildScan();
  mockApi({ scans: [scan] });
  await addUnsyncedChange(buildStepChange(scan));
  interceptApi().patch(`/guides/${scan.guide.id}/steps`).reply(404, buildApiError('not_found'));

  await launchSession();

  await waitFor(() => expect(getUnsyncedChanges()).toEqual([]));
});

it.each([
  ['a 5xx', 500, buildApiError('internal_error')],
  ['a rate limit', 429, buildApiError('rate_limited')],
  ["a proxy's 404", 404, '<html>Not Found</html>'],
  ["a proxy's 403 with a JSON body", 403, { code: 'ACCESS_DENIED' }],
])('sends a service record again after %s', async (_description, status, body) => {
  const record = buildServiceRecord();
  mockApi();
  await addUnsyncedChange({ type: 'create_service_record', userId: USER_ID, record });
  interceptApi().post('/service-records').reply(status, body);
  const secondRequest = interceptApi().post('/service-records', record).reply(201, record);

  await launchSession();
  await waitUntilSynced();

  expect(secondRequest.isDone()).toBe(true);
});

it('removes a deleted service record from the cache', async () => {
  const record = buildServiceRecord();
  mockApi({ serviceRecords: [record] });
  const session = await launchSession();
  await waitUntilFetched(session);
  interceptApi().delete(`/service-records/${record.id}`).reply(204);

  await addUnsyncedChange({ type: 'delete_service_record', userId: USER_ID, recordId: record.id });
  session.syncNow();
  await waitUntilSynced();

  expect(session.queryClient.getQueryData(queryKeys.serviceRecords)).toEqual([]);
});

it("leaves another account's changes unsent", async () => {
  const record = buildServiceRecord();
  const otherChange = {
    type: 'create_service_record',
    userId: 'other-user',
    record: buildServiceRecord(),
  };
  mockApi();
  await addUnsyncedChange(otherChange);
  await addUnsyncedChange({ type: 'create_service_record', userId: USER_ID, record });
  interceptApi()
    .persist()
    .post('/service-records')
    .reply(201, (_uri, body) => body);

  await launchSession();

  await waitFor(() => expect(getUnsyncedChanges()).toEqual([otherChange]));
});
