import { noop } from '@tanstack/react-query';
import { updateStepCompletion } from '@/api/guides';
import { deleteScan } from '@/api/scans';
import { createServiceRecord, deleteServiceRecord } from '@/api/serviceRecords';
import { getUnsyncedChanges, removeUnsyncedChanges } from '@/stores/unsyncedChangesStore';
import type { AppErrorCode } from '@/types/scan';
import type { UnsyncedChange } from '@/types/unsyncedChange';
import { getErrorCode, ignoreNotFound } from '@/utils/errors';
import { applyServiceRecordChanges } from '@/utils/unsyncedChanges';
import { cacheGuide, removeCachedScans, updateCachedServiceRecords } from './cacheUpdates';
import { refetchAccountQueries } from './queries';
import type { SyncContext } from './syncContext';

/** Any other 4xx, such as a rate limit or a proxy's own, must not discard the rider's change. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = ['not_found', 'validation_failed'];

async function sendChange(
  { http, queryClient }: SyncContext,
  change: UnsyncedChange,
): Promise<void> {
  switch (change.type) {
    case 'step_completion':
      return cacheGuide(queryClient, await updateStepCompletion(http, change));
    case 'create_service_record': {
      const record = await createServiceRecord(http, change.record);
      return updateCachedServiceRecords(queryClient, (records) =>
        applyServiceRecordChanges(records, [{ ...change, record }]),
      );
    }
    case 'delete_service_record':
      await deleteServiceRecord(http, change.recordId).catch(ignoreNotFound);
      return updateCachedServiceRecords(queryClient, (records) =>
        applyServiceRecordChanges(records, [change]),
      );
    case 'delete_scan':
      await deleteScan(http, change.scanId).catch(ignoreNotFound);
      return removeCachedScans(queryClient, ({ id }) => id === change.scanId);
  }
}

/** Sends the user's changes in order. Rejects at the first one that may succeed later. */
export async function sendUnsyncedChanges(context: SyncContext): Promise<void> {
  for (const change of getUnsyncedChanges().filter(({ userId }) => userId === context.userId)) {
    if (context.signal.aborted) return;
    try {
      await sendChange(context, change);
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
      // The guide was replaced or the bike deleted: the change is void and the cache out of date.
      refetchAccountQueries(context.queryClient).catch(noop);
    }
    await removeUnsyncedChanges((unsyncedChange) => unsyncedChange === change);
  }
}
