import { noop } from '@tanstack/react-query';
import { createMeasurement, deleteScan, uploadScan } from '@/api/scans';
import { getQueuedScans, removeQueuedScans, setQueuedScanError } from '@/stores/scanQueueStore';
import type { Scan } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { AppError, getErrorCode, isRequestRefused } from '@/utils/errors';
import { getMediaFileName } from '@/utils/scans';
import { cacheScan } from './cacheUpdates';
import { refetchAccountQueries } from './queries';
import type { SyncContext } from './syncContext';

const MIME_TYPES = { photo: 'image/jpeg', audio: 'audio/mp4' };

function isQueued(scanId: string): boolean {
  return getQueuedScans().some(({ id }) => id === scanId);
}

async function sendScan({ http, services }: SyncContext, queuedScan: QueuedScan): Promise<Scan> {
  if (queuedScan.kind === 'measurement') return createMeasurement(http, queuedScan);

  const fileName = getMediaFileName(queuedScan);
  const mimeType = MIME_TYPES[queuedScan.kind];
  // Android reports a missing file as a network error, which would be retried for ever.
  if (!services.mediaStorage.getMediaUri(fileName)) {
    throw new AppError('media_lost', `Queued file ${fileName} does not exist`);
  }
  return uploadScan(http, queuedScan, (form) =>
    services.mediaStorage.appendMediaPart(form, fileName, mimeType),
  );
}

async function uploadPendingScan(context: SyncContext, queuedScan: QueuedScan): Promise<void> {
  try {
    const scan = await sendScan(context, queuedScan);
    if (context.signal.aborted) return;
    // The rider discarded the scan while its upload was in flight.
    if (!isQueued(scan.id)) return await deleteScan(context.http, scan.id);

    await cacheScan(context.queryClient, scan);
    await removeQueuedScans(({ id }) => id === scan.id);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode !== 'media_lost' && !isRequestRefused(error)) throw error;

    await setQueuedScanError(queuedScan.id, errorCode);
    // A refusal can mean that the cached quota, plan or bikes are out of date.
    refetchAccountQueries(context.queryClient).catch(noop);
  }
}

/** Sends the user's pending scans one at a time. Rejects when any of them is still pending. */
export async function uploadPendingScans(context: SyncContext): Promise<void> {
  const pendingScans = getQueuedScans().filter(
    ({ userId, errorCode }) => userId === context.userId && errorCode === null,
  );

  const errors: unknown[] = [];
  for (const queuedScan of pendingScans) {
    if (context.signal.aborted || !isQueued(queuedScan.id)) continue;
    await uploadPendingScan(context, queuedScan).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
