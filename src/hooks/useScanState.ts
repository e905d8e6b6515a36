import type { Scan } from '@/types/api';
import type { AppErrorCode, DoneScan, QueuedScan } from '@/types/scan';
import { getErrorCode } from '@/utils/errors';
import { isScanDone } from '@/utils/scans';
import { useQueuedScans } from './useScanQueue';
import { useScan, useScanSummaries } from './useScans';

export type ScanState =
  | { status: 'pending_upload'; scan: QueuedScan }
  | { status: 'refused'; scan: QueuedScan; errorCode: AppErrorCode }
  | { status: 'analysing' | 'failed'; scan: Scan }
  | { status: 'done'; scan: DoneScan }
  | { status: 'loading' | 'deleted'; scan?: undefined }
  | { status: 'unavailable'; scan?: undefined; error: Error; refetch: () => void };

/** Follows one scan from the phone's queue to its result on the server. */
export function useScanState(scanId: string): ScanState {
  const queuedScan = useQueuedScans().find(({ id }) => id === scanId);
  const summaries = useScanSummaries().data;
  const { data: scan, error, refetch } = useScan(scanId);

  if (queuedScan) {
    const { errorCode } = queuedScan;
    return errorCode
      ? { status: 'refused', scan: queuedScan, errorCode }
      : { status: 'pending_upload', scan: queuedScan };
  }

  const isUnlisted = summaries?.every(({ id }) => id !== scanId);
  if (isUnlisted || getErrorCode(error) === 'not_found') return { status: 'deleted' };

  if (!scan) {
    return error
      ? { status: 'unavailable', error, refetch: () => void refetch() }
      : { status: 'loading' };
  }
  if (isScanDone(scan)) return { status: 'done', scan };
  return { status: scan.status === 'failed' ? 'failed' : 'analysing', scan };
}
