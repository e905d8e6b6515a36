import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { buildAnalysingScan, buildGuide, buildScan, getDateDaysAgo } from '@test/factories';
import { mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { launchSession, waitUntilFetched } from '@test/testSession';
import { getCachedScan, getCachedSummaries, listCachedScans } from './cacheUpdates';
import { queryKeys } from './queries';

const MEGABYTE = 1_000_000;

async function launchAndCache(detailCount) {
  const session = await launchSession();
  await waitUntilFetched(session);
  await waitFor(() => expect(listCachedScans(session.queryClient)).toHaveLength(detailCount), {
    timeout: 25_000,
  });
  return session;
}

function launchOffline(options) {
  setPhoneOnline(false);
  return launchSession(options);
}

/** Each guide is about as long as the longest reference procedure with its tips. */
function buildLongScans(scanCount) {
  const steps = [1, 2, 3]
    .flatMap(() => buildGuide().steps)
    .map((step) => ({ ...step, instruction: 'x'.repeat(400) }));
  return Array.from({ length: scanCount }, (_, index) =>
    buildScan({ createdAt: getDateDaysAgo(index), guide: buildGuide({ steps }) }),
  );
}

it('restores a detail and guide that were never opened', async () => {
  const scan = buildScan();
  mockApi({ scans: [scan] });
  await launchAndCache(1);

  const { queryClient } = await launchOffline();

  expect(getCachedScan(queryClient, scan.id)).toEqual(scan);
});

it('restores a cache that is 30 days old', async () => {
  mockApi();
  const { queryClient } = await launchAndCache(0);
  const bikes = [{ id: 'cached-bike' }];
  queryClient.setQueryData(queryKeys.bikes, bikes, { updatedAt: Date.parse(getDateDaysAgo(30)) });

  const offlineSession = await launchOffline();

  expect(offlineSession.queryClient.getQueryData(queryKeys.bikes)).toEqual(bikes);
});

it('restores a cache whose last refetch failed', async () => {
  const api = mockApi({ scans: [buildScan()] });
  const { queryClient } = await launchAndCache(1);
  api.failureStatus = 500;
  await queryClient.refetchQueries();

  const offlineSession = await launchOffline();

  expect(getCachedSummaries(offlineSession.queryClient)).toHaveLength(1);
});

it('discards a corrupt entry and restores the others', async () => {
  mockApi({ scans: [buildScan()] });
  const { userId } = await launchAndCache(1);
  await AsyncStorage.setItem(`wearline:cache:${userId}-["bikes"]#0`, '{"state":');

  const { queryClient } = await launchOffline();

  expect(queryClient.getQueryData(queryKeys.bikes)).toBeUndefined();
  expect(getCachedSummaries(queryClient)).toHaveLength(1);
});

it("does not restore another account's cache", async () => {
  mockApi({ scans: [buildScan()] });
  await launchAndCache(1);

  const { queryClient } = await launchOffline({ userId: 'other-user' });

  expect(getCachedSummaries(queryClient)).toBeUndefined();
});

it("deletes the previous account's cache when another account signs in", async () => {
  mockApi({ scans: [buildScan()] });
  const { userId } = await launchAndCache(1);

  await launchOffline({ userId: 'other-user' });

  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(userId);
});

it('removes a scan that was deleted on another phone', async () => {
  const api = mockApi({ scans: [buildScan()] });
  await launchAndCache(1);
  api.scans = [];
  await launchAndCache(0);

  const { queryClient } = await launchOffline();

  expect(getCachedSummaries(queryClient)).toEqual([]);
  expect(listCachedScans(queryClient)).toEqual([]);
});

it('fetches a detail again only when its updatedAt changed', async () => {
  const [changedScan, unchangedScan] = [buildScan(), buildScan()];
  const api = mockApi({ scans: [changedScan, unchangedScan] });
  await launchAndCache(2);
  api.scans = [
    { ...unchangedScan, note: 'refetched' },
    { ...changedScan, note: 'refetched', updatedAt: getDateDaysAgo(0) },
  ];

  const { queryClient } = await launchSession();

  await waitFor(() => expect(getCachedScan(queryClient, changedScan.id).note).toBe('refetched'));
  expect(getCachedScan(queryClient, unchangedScan.id).note).toBeNull();
});

it('polls an analysing scan until its summary is done', async () => {
  const scan = buildAnalysingScan();
  const api = mockApi({ scans: [scan] });
  const { queryClient } = await launchAndCache(1);

  api.scans = [buildScan({ id: scan.id, updatedAt: getDateDaysAgo(0) })];

  await waitFor(() => expect(getCachedSummaries(queryClient)).toMatchObject([{ status: 'done' }]));
});

it('stores 2,000 scans in under 5 MB with no value over 1 MB', async () => {
  mockApi({ scans: buildLongScans(2_000) });
  await launchAndCache(200);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteLengths = entries.map(([key, value]) => Buffer.byteLength(key + value));

  expect(Math.max(...byteLengths)).toBeLessThan(MEGABYTE);
  expect(byteLengths.reduce((sum, length) => sum + length)).toBeLessThan(5 * MEGABYTE);
  expect(getCachedSummaries((await launchOffline()).queryClient)).toHaveLength(2_000);
});
