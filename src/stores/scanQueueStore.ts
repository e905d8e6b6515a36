import type { AppErrorCode, QueuedScan } from '@/types/scan';
import { createPersistedStore } from './createPersistedStore';

/** Holds the entries of every user, oldest first: they outlive an expired session. */
export const useScanQueueStore = createPersistedStore<{ queuedScans: QueuedScan[] }>('scan-queue', {
  queuedScans: [],
});

export function getQueuedScans(): QueuedScan[] {
  return useScanQueueStore.getState().queuedScans;
}

export async function addQueuedScan(queuedScan: QueuedScan): Promise<void> {
  await useScanQueueStore.setState({ queuedScans: [...getQueuedScans(), queuedScan] });
}

export async function setQueuedScanError(
  scanId: string,
  errorCode: AppErrorCode | null,
): Promise<void> {
  await useScanQueueStore.setState({
    queuedScans: getQueuedScans().map((scan) =>
      scan.id === scanId ? { ...scan, errorCode } : scan,
    ),
  });
}

export async function removeQueuedScans(isMatch: (scan: QueuedScan) => boolean): Promise<void> {
  await useScanQueueStore.setState({
    queuedScans: getQueuedScans().filter((scan) => !isMatch(scan)),
  });
}
