import { updateStepCompletion } from '@/api/guides';
import { createServiceRecord, deleteServiceRecord } from '@/api/serviceRecords';
import { getUnsyncedChanges, removeUnsyncedChanges } from '@/stores/unsyncedChangesStore';
import type { UnsyncedChange } from '@/types/unsyncedChange';
import { ignoreNotFound, isRequestRefused } from '@/utils/errors';
import { applyServiceRecordChanges } from '@/utils/unsyncedChanges';
import { cacheGuide, updateCachedServiceRecords } from './cacheUpdates';
import { queryKeys } from './queries';
import type { SyncContext } from './syncContext';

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
  }
}

/** Sends the user's changes in order. Rejects at the first one that may succeed later. */
export async function sendUnsyncedChanges(context: SyncContext): Promise<void> {
  for (const change of getUnsyncedChanges().filter(({ userId }) => userId === context.userId)) {
    if (context.signal.aborted) return;
    try {
      await sendChange(context, change);
    } catch (error) {
      if (!isRequestRefused(error)) throw error;
      // The guide was replaced or the bike deleted: the change is void and the cache out of date.
      void context.queryClient.invalidateQueries({ queryKey: queryKeys.scanSummaries });
    }
    await removeUnsyncedChanges((unsyncedChange) => unsyncedChange === change);
  }
}
