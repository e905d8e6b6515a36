import { useMemo } from 'react';
import type { Bike, ScanSummary, ServiceRecord } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { useBikes } from './useBikes';
import { useQueuedScans } from './useScanQueue';
import { useScanSummaries } from './useScans';
import { useServiceRecords } from './useServiceRecords';

export interface ScanHistory {
  bikes: Bike[];
  scans: ScanSummary[];
  /** Excludes a queued scan that is also in `scans`. */
  queuedScans: QueuedScan[];
  serviceRecords: ServiceRecord[];
}

interface ScanHistoryResult {
  /** Undefined until every list is loaded: without its repairs, a fixed bike would show as unsafe. */
  history: ScanHistory | undefined;
  error: Error | null;
  retry: () => void;
}

/** The scans and repairs of all the rider's bikes. */
export function useScanHistory(): ScanHistoryResult {
  const bikesQuery = useBikes();
  const scansQuery = useScanSummaries();
  const recordsQuery = useServiceRecords();
  const allQueuedScans = useQueuedScans();
  const bikes = bikesQuery.data;
  const scans = scansQuery.data;
  const serviceRecords = recordsQuery.data;

  const history = useMemo(() => {
    if (!bikes || !scans || !serviceRecords) return undefined;
    const queuedScans = allQueuedScans.filter(({ id }) => !scans.some((scan) => scan.id === id));
    return { bikes, scans, queuedScans, serviceRecords };
  }, [allQueuedScans, bikes, scans, serviceRecords]);

  const missingQueries = [bikesQuery, scansQuery, recordsQuery].filter((query) => !query.data);
  return {
    history,
    error: missingQueries.find((query) => query.error)?.error ?? null,
    retry: () => missingQueries.forEach((query) => void query.refetch()),
  };
}
