import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Guide, Scan, ScanSummary, ServiceRecord, User } from '@/types/api';
import { mergeGuides } from '@/utils/guides';
import { toScanSummary } from '@/utils/scans';
import { sortNewestFirst } from '@/utils/sorting';
import { queryKeys } from './queries';

/** Applies a confirmed edit to a cached list. */
export async function updateCachedList<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[]) => Item[],
): Promise<void> {
  // A response in flight may predate the edit, so that request is restarted.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const items = queryClient.setQueryData<Item[]>(queryKey, (cached) => cached && update(cached));
  if (wasFetching || !items) void queryClient.refetchQueries({ queryKey });
}

export async function cacheUser(queryClient: QueryClient, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.user });
  queryClient.setQueryData(queryKeys.user, user);
}

export function getCachedSummaries(queryClient: QueryClient): ScanSummary[] | undefined {
  return queryClient.getQueryData<ScanSummary[]>(queryKeys.scanSummaries);
}

export function getCachedScan(queryClient: QueryClient, scanId: string): Scan | undefined {
  return queryClient.getQueryData<Scan>(queryKeys.scanDetail(scanId));
}

/** Every cached scan detail, with the time on this phone at which it last changed. */
export function listCachedScans(queryClient: QueryClient): { scan: Scan; cachedAtMs: number }[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.scanDetails });
  return (queries as Query<Scan>[]).flatMap(({ state }) =>
    state.data ? [{ scan: state.data, cachedAtMs: state.dataUpdatedAt }] : [],
  );
}

/** Stores the detail and its summary, unless the cache already has this version or a newer one. */
export async function cacheScan(queryClient: QueryClient, scan: Scan): Promise<void> {
  const cachedScan = getCachedScan(queryClient, scan.id);
  if (!cachedScan || cachedScan.updatedAt < scan.updatedAt) {
    // `cacheGuide` leaves updatedAt unchanged, so the cached guide may be newer than the response's.
    const guide = scan.guide && mergeGuides(cachedScan?.guide, scan.guide);
    queryClient.setQueryData(queryKeys.scanDetail(scan.id), { ...scan, guide });
  }

  const cachedSummary = getCachedSummaries(queryClient)?.find(({ id }) => id === scan.id);
  if (!cachedSummary || cachedSummary.updatedAt < scan.updatedAt) {
    await updateCachedList<ScanSummary>(queryClient, queryKeys.scanSummaries, (summaries) =>
      sortNewestFirst(
        [toScanSummary(scan), ...summaries.filter(({ id }) => id !== scan.id)],
        ({ createdAt }) => createdAt,
      ),
    );
  }

  const wasUnfinished = cachedSummary?.status !== 'done' || cachedScan?.status === 'analysing';
  if (scan.status === 'done' && wasUnfinished) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.user });
  }
}

export function cacheGuide(queryClient: QueryClient, guide: Guide): void {
  queryClient.setQueryData<Scan>(
    queryKeys.scanDetail(guide.scanId),
    (scan) => scan && { ...scan, guide: mergeGuides(scan.guide, guide) },
  );
}

/** Removes summaries. Their details follow, through `syncScanDetails`. */
export function removeCachedScans(
  queryClient: QueryClient,
  isMatch: (scan: ScanSummary) => boolean,
): Promise<void> {
  return updateCachedList<ScanSummary>(queryClient, queryKeys.scanSummaries, (summaries) =>
    summaries.filter((scan) => !isMatch(scan)),
  );
}

export function updateCachedServiceRecords(
  queryClient: QueryClient,
  update: (records: ServiceRecord[]) => ServiceRecord[],
): Promise<void> {
  return updateCachedList(queryClient, queryKeys.serviceRecords, update);
}
