import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { LocalMediaStorage } from '@/services/localMediaStorage';
import {
  addQueuedScan,
  getQueuedScans,
  removeQueuedScans,
  useScanQueueStore,
} from '@/stores/scanQueueStore';
import { addUnsyncedChange } from '@/stores/unsyncedChangesStore';
import type { QueuedScan, ScanDraft } from '@/types/scan';
import { AppError } from '@/utils/errors';
import { getMediaFileName } from '@/utils/scans';
import type { SyncContext } from './syncContext';

/** Resolves with the scan's id once the scan would survive a restart. */
export async function enqueueScan(
  { userId, services }: SyncContext,
  draft: ScanDraft,
  mediaUri?: string,
): Promise<string> {
  const queuedScan: QueuedScan = {
    ...draft,
    id: randomUUID(),
    userId,
    createdAt: new Date().toISOString(),
    errorCode: null,
  };

  try {
    if (mediaUri) await services.mediaStorage.saveMedia(mediaUri, getMediaFileName(queuedScan));
    await addQueuedScan(queuedScan);
    return queuedScan.id;
  } catch (cause) {
    await discardLocalScan(services.mediaStorage, queuedScan.id).catch(noop);
    throw new AppError('storage_full', `Could not store scan ${queuedScan.id}`, { cause });
  }
}

/**
 * The file of an uploaded scan stays until this is called, at the latest at the next launch, so
 * that a new Result shows it without a download.
 */
export async function deleteUnqueuedMedia(mediaStorage: LocalMediaStorage): Promise<void> {
  // A queue that could not be read may refer to any of the files.
  if (!useScanQueueStore.persist.hasHydrated()) return;
  const queuedFileNames = getQueuedScans().map(getMediaFileName);
  await mediaStorage.deleteMedia((fileName) => !queuedFileNames.includes(fileName));
}

export async function discardQueuedScans(
  mediaStorage: LocalMediaStorage,
  isMatch: (scan: QueuedScan) => boolean,
): Promise<void> {
  await Promise.all([removeQueuedScans(isMatch), deleteUnqueuedMedia(mediaStorage)]);
}

/** Deletes one scan's queue entry and file, where they exist. */
export async function discardLocalScan(
  mediaStorage: LocalMediaStorage,
  scanId: string,
): Promise<void> {
  await Promise.all([
    removeQueuedScans(({ id }) => id === scanId),
    mediaStorage.deleteMedia((fileName) => fileName.startsWith(scanId)),
  ]);
}

/** The server has the scan if only the upload's response was lost, so it is deleted there too. */
export async function cancelQueuedScan(
  { userId, services }: SyncContext,
  scanId: string,
): Promise<void> {
  await Promise.all([
    discardLocalScan(services.mediaStorage, scanId),
    addUnsyncedChange({ type: 'delete_scan', userId, scanId }),
  ]);
}
