import { fetchScan } from '@/api/scans';
import type { Scan, ScanSummary } from '@/types/api';
import { getErrorCode } from '@/utils/errors';
import {
  cacheScan,
  getCachedScan,
  getCachedSummaries,
  listCachedScans,
  removeCachedScans,
} from './cacheUpdates';
import { queryKeys } from './queries';
import type { SyncContext } from './syncContext';

// Android gives AsyncStorage 6 MB in all, and a detail with its guide takes up to 10 kB.
const NEWEST_DETAIL_COUNT = 200;
const OLDER_DETAIL_COUNT = 30;
const CONCURRENT_REQUEST_COUNT = 4;

const MIN_POLL_DELAY_MS = 200;
const MAX_POLL_DELAY_MS = 15_000;
/** Polling adds at most this fraction to the time that the rider has already waited. */
const POLL_DELAY_FRACTION = 0.05;
/** A later guide arrives with the next refetch of the summaries. */
const GUIDE_POLL_TIMEOUT_MS = 600_000;

async function refreshScan({ http, queryClient }: SyncContext, scanId: string): Promise<void> {
  try {
    const scan = await fetchScan(http, scanId);
    // The rider may have deleted the scan while the request was in flight.
    const isDeleted = getCachedSummaries(queryClient)?.every(({ id }) => id !== scanId);
    if (!isDeleted) await cacheScan(queryClient, scan);
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    await removeCachedScans(queryClient, ({ id }) => id === scanId);
    queryClient.removeQueries({ queryKey: queryKeys.scanDetail(scanId) });
  }
}

/** The newest scans, and the older ones that the rider opened or changed most recently. */
function selectRetainedScans(
  { queryClient }: SyncContext,
  summaries: ScanSummary[],
): ScanSummary[] {
  const cacheTimesById = new Map(
    listCachedScans(queryClient).map(({ scan, cachedAtMs }) => [scan.id, cachedAtMs]),
  );
  const olderScans = summaries
    .slice(NEWEST_DETAIL_COUNT)
    .filter(({ id }) => cacheTimesById.has(id))
    .sort(
      (first, second) => (cacheTimesById.get(second.id) ?? 0) - (cacheTimesById.get(first.id) ?? 0),
    );
  return [...summaries.slice(0, NEWEST_DETAIL_COUNT), ...olderScans.slice(0, OLDER_DETAIL_COUNT)];
}

/** Makes the cached details follow the summaries, so that Results and guides open offline. */
export async function syncScanDetails(context: SyncContext): Promise<void> {
  const { queryClient, signal } = context;
  const summaries = getCachedSummaries(queryClient);
  if (!summaries) return;

  const retainedScans = selectRetainedScans(context, summaries);
  const retainedKeys = new Set<unknown>(retainedScans.map(({ id }) => id));
  queryClient.removeQueries({
    queryKey: queryKeys.scanDetails,
    predicate: ({ queryKey: [, scanId], state }) =>
      Boolean(state.data) && !retainedKeys.has(scanId),
  });

  const outdatedScans = retainedScans.filter(
    ({ id, updatedAt }) => (getCachedScan(queryClient, id)?.updatedAt ?? '') < updatedAt,
  );
  const errors: unknown[] = [];
  while (outdatedScans.length > 0 && !signal.aborted) {
    const batch = outdatedScans.splice(0, CONCURRENT_REQUEST_COUNT);
    await Promise.all(
      batch.map(({ id }) => refreshScan(context, id).catch((error: unknown) => errors.push(error))),
    );
    if (errors.some((error) => getErrorCode(error) === 'network_error')) break;
  }
  if (errors.length > 0) throw errors[0];
}

function isPollRequired(scan: Scan, cachedAtMs: number): boolean {
  if (scan.status === 'analysing') return true;
  return scan.status === 'done' && !scan.guide && Date.now() - cachedAtMs < GUIDE_POLL_TIMEOUT_MS;
}

/** Refreshes the scans that await a diagnosis or a guide. Resolves to the delay until the next poll. */
export async function pollUnfinishedScans(context: SyncContext): Promise<number | void> {
  const unfinishedScans = listCachedScans(context.queryClient).filter(({ scan, cachedAtMs }) =>
    isPollRequired(scan, cachedAtMs),
  );
  if (unfinishedScans.length === 0) return;

  // A failed request must not delay the other scans, and the delay below already grows.
  await Promise.allSettled(unfinishedScans.map(({ scan }) => refreshScan(context, scan.id)));

  const waitedMs = Date.now() - Math.max(...unfinishedScans.map(({ cachedAtMs }) => cachedAtMs));
  return Math.min(Math.max(waitedMs * POLL_DELAY_FRACTION, MIN_POLL_DELAY_MS), MAX_POLL_DELAY_MS);
}
