import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { createBackgroundTask } from './backgroundTask';
import { createAccountQueries, queryKeys, type QueryDefinition } from './queries';
import { pollUnfinishedScans, syncScanDetails } from './scanDetails';
import { sendUnsyncedChanges } from './sendUnsyncedChanges';
import { submitStoredEntitlement } from './subscription';
import type { SyncContext } from './syncContext';
import { uploadPendingScans } from './uploadPendingScans';

/**
 * Keeps the cache current and sends everything queued, until the session ends. Returns a function
 * that runs every task now, without waiting for its backoff.
 */
export function startBackgroundSync(context: SyncContext): () => void {
  const { http, queryClient, signal } = context;

  const startUploads = createBackgroundTask(() => uploadPendingScans(context), signal);
  const startChanges = createBackgroundTask(() => sendUnsyncedChanges(context), signal);
  const startDetails = createBackgroundTask(() => syncScanDetails(context), signal);
  const startPolling = createBackgroundTask(() => pollUnfinishedScans(context), signal);
  const startEntitlement = createBackgroundTask(() => submitStoredEntitlement(context), signal);

  function syncNow(): void {
    startUploads();
    startChanges();
    startDetails();
    startPolling();
  }

  const accountQueries: QueryDefinition<unknown>[] = Object.values(createAccountQueries(http));
  const unsubscribeFunctions = [
    ...accountQueries.map((query) =>
      new QueryObserver(queryClient, { ...query, refetchOnMount: 'always' }).subscribe(() => {}),
    ),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const [resourceName] = event.query.queryKey;
      if (resourceName === queryKeys.scanSummaries[0]) startDetails();
      if (resourceName === queryKeys.scanDetails[0]) startPolling();
    }),
    onlineManager.subscribe(syncNow),
    onlineManager.subscribe(startEntitlement),
    focusManager.subscribe((isFocused) => isFocused && syncNow()),
  ];
  signal.addEventListener('abort', () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  );

  syncNow();
  startEntitlement();
  return syncNow;
}
