import { buildGuide, buildScan, getDateDaysAgo } from '@test/factories';
import { waitFor } from '@testing-library/react-native';
import { cacheGuide, cacheScan, getCachedScan, getCachedSummaries } from './cacheUpdates';
import { createQueryClient, queryKeys } from './queries';

it('keeps a synced step completion when an earlier detail response arrives after it', async () => {
  const queryClient = createQueryClient();
  const scan = buildScan();
  const [firstStep, ...otherSteps] = scan.guide.steps;
  const doneStep = { ...firstStep, done: true, updatedAt: getDateDaysAgo(0) };
  await cacheScan(queryClient, scan);
  cacheGuide(queryClient, { ...scan.guide, steps: [doneStep, ...otherSteps] });

  await cacheScan(queryClient, { ...scan, updatedAt: getDateDaysAgo(0.5) });

  expect(getCachedScan(queryClient, scan.id).guide.steps[0].done).toBe(true);
});

it('keeps a regenerated guide when an earlier detail response arrives after it', async () => {
  const queryClient = createQueryClient();
  const scan = buildScan();
  await cacheScan(queryClient, scan);
  cacheGuide(queryClient, buildGuide({ scanId: scan.id, version: 2 }));

  await cacheScan(queryClient, { ...scan, updatedAt: getDateDaysAgo(0.5) });

  expect(getCachedScan(queryClient, scan.id).guide.version).toBe(2);
});

it('keeps a new scan when an earlier list response arrives after it', async () => {
  const queryClient = createQueryClient();
  const scan = buildScan();
  let resolveEarlierRequest;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (resolveEarlierRequest = resolve)))
    .mockResolvedValue([scan]);
  void queryClient.prefetchQuery({
    queryKey: queryKeys.scanSummaries,
    queryFn,
    initialData: [],
    staleTime: 0,
  });

  await cacheScan(queryClient, scan);
  resolveEarlierRequest([]);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(getCachedSummaries(queryClient)).toMatchObject([{ id: scan.id }]);
});
