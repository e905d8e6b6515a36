import {
  focusManager,
  noop,
  onlineManager,
  QueryObserver,
  type QueryClient,
} from '@tanstack/react-query';
import { createBackgroundTask } from './backgroundTask';
import { createAccountQueries, queryKeys, type QueryDefinition } from './queries';
import { pollUnfinishedScans, syncScanDetails } from './scanDetails';
import { sendUnsyncedChanges } from './sendUnsyncedChanges';
import { submitStoredEntitlement } from './subscription';
import type { SyncContext } from './syncContext';
import { uploadPendingScans } from './uploadPendingScans';

const FAILED_QUERY_RETRY_INTERVAL_MS = 30_000;

/** An observed query is refetched on reconnection and on foreground. Returns the unsubscriber. */
function observeQuery(queryClient: QueryClient, query: QueryDefinition<unknown>): () => void {
  return new QueryObserver(queryClient, {
    ...query,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      state.status === 'error' && onlineManager.isOnline() && FAILED_QUERY_RETRY_INTERVAL_MS,
  }).subscribe(noop);
}

/**
 * Keeps the cache current and sends everything queued, until the session ends. Returns a function
 * that sends and polls now, without waiting for a backoff.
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

  // A subscription can renew while the app stays in memory.
  function startAllTasks(): void {
    syncNow();
    startEntitlement();
  }

  const accountQueries: QueryDefinition<unknown>[] = Object.values(createAccountQueries(http));
  const unsubscribeFunctions = [
    ...accountQueries.map((query) => observeQuery(queryClient, query)),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const [resourceName] = event.query.queryKey;
      if (resourceName === queryKeys.scanSummaries[0]) startDetails();
      if (resourceName === queryKeys.scanDetails[0]) startPolling();
    }),
    onlineManager.subscribe(startAllTasks),
    focusManager.subscribe((isFocused) => isFocused && startAllTasks()),
  ];
  signal.addEventListener('abort', () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  );

  startAllTasks();
  return syncNow;
}
