import { waitFor } from '@testing-library/react-native';
import { buildAnalysingScan, buildScan, buildUser, getDateDaysAgo } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { launchSession, waitUntilFetched } from '@test/testSession';
import { getCachedScan, getCachedSummaries, listCachedScans } from './cacheUpdates';
import { queryKeys } from './queries';
import { pollUnfinishedScans } from './scanDetails';

/** Must precede `mockApi`, because the first matching interceptor answers. */
function failDetailRequests({ id }) {
  interceptApi().persist().get(`/scans/${id}`).reply(500, buildApiError('internal_error'));
}

async function launchWithDetail(scan) {
  const session = await launchSession();
  await waitFor(() => expect(getCachedScan(session.queryClient, scan.id)).toBeDefined());
  await waitUntilFetched(session);
  return session;
}

it('caches the other details when one detail request fails', async () => {
  const scans = [1, 2, 3, 4, 5, 6].map((ageDays) =>
    buildScan({ createdAt: getDateDaysAgo(ageDays) }),
  );
  scans.slice(0, 4).forEach(failDetailRequests);
  mockApi({ scans });

  const { queryClient } = await launchSession();

  await waitFor(() => expect(listCachedScans(queryClient)).toHaveLength(2));
});

it('schedules the next poll when one poll request fails', async () => {
  const [failingScan, scan] = [buildAnalysingScan(), buildAnalysingScan()];
  failDetailRequests(failingScan);
  mockApi({ scans: [failingScan, scan] });
  const session = await launchWithDetail(scan);
  session.queryClient.setQueryData(queryKeys.scanDetail(failingScan.id), failingScan);

  await expect(pollUnfinishedScans(session)).resolves.toEqual(expect.any(Number));
});

it('stops polling for a guide that has not arrived in a day', async () => {
  const scan = buildScan({ guide: null });
  mockApi({ scans: [scan] });
  const session = await launchWithDetail(scan);
  session.queryClient.setQueryData(queryKeys.scanDetail(scan.id), scan, {
    updatedAt: Date.parse(getDateDaysAgo(1)),
  });

  await expect(pollUnfinishedScans(session)).resolves.toBeUndefined();
});

it('refetches the usage when the list reports a result before the poll does', async () => {
  const scan = buildAnalysingScan();
  const api = mockApi({ scans: [scan] });
  const { queryClient } = await launchWithDetail(scan);
  const doneScan = buildScan({ id: scan.id, updatedAt: getDateDaysAgo(0) });

  api.scans = [doneScan];
  api.user = buildUser({ scansUsed: 1 });
  queryClient.setQueryData(queryKeys.scanSummaries, [doneScan]);

  await waitFor(() => expect(queryClient.getQueryData(queryKeys.user).usage.scansUsed).toBe(1));
});

it('does not restore a scan that was deleted during its poll', async () => {
  const scan = buildAnalysingScan();
  mockApi({ scans: [scan] });
  const session = await launchWithDetail(scan);

  const poll = pollUnfinishedScans(session);
  session.queryClient.setQueryData(queryKeys.scanSummaries, []);
  await poll;

  expect(getCachedSummaries(session.queryClient)).toEqual([]);
});
