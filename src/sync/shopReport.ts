import { fetchScan, fetchThumbnailDataUri } from '@/api/scans';
import type { Scan, ScanSummary } from '@/types/api';
import type { ShopReport, ShopReportContents } from '@/types/shopReport';
import { getCachedScan } from './cacheUpdates';
import type { SyncContext } from './syncContext';

/** Maps each scan's id to its loaded value, and leaves out the scans whose load failed. */
async function loadAvailable<Value>(
  scans: ScanSummary[],
  loadValue: (scanId: string) => Promise<Value>,
): Promise<Map<string, Value>> {
  const results = await Promise.allSettled(
    scans.map(async ({ id }) => [id, await loadValue(id)] as const),
  );
  return new Map(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  );
}

async function loadDoneScan({ http, queryClient }: SyncContext, scanId: string): Promise<Scan> {
  const cachedScan = getCachedScan(queryClient, scanId);
  return cachedScan?.status === 'done' ? cachedScan : fetchScan(http, scanId);
}

/** Resolves offline too: the report says which details and photos are missing. */
export async function loadShopReport(
  context: SyncContext,
  contents: ShopReportContents,
): Promise<ShopReport> {
  const { openFindings, measurements } = contents;
  const [details, photos] = await Promise.all([
    loadAvailable([...new Set([...openFindings, ...measurements])], (scanId) =>
      loadDoneScan(context, scanId),
    ),
    loadAvailable(
      openFindings.filter(({ kind }) => kind === 'photo'),
      (scanId) => fetchThumbnailDataUri(context.http, scanId),
    ),
  ]);
  return { ...contents, details, photos, createdAt: new Date() };
}
