import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop, type QueryClient } from '@tanstack/react-query';
import { createChunkedStorage, removeStorageKeys } from './chunkedStorage';

/** Entries of another version are discarded and fetched again. */
const CACHE_FORMAT_VERSION = '1';
const CACHE_KEY_PREFIX = 'wearline:cache:';

function getStoragePrefix(userId: string): string {
  return CACHE_KEY_PREFIX + userId;
}

/** Loads the user's saved queries, then saves every change until `signal` aborts. */
export async function startCachePersistence(
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const prefix = getStoragePrefix(userId);
  const storage = createChunkedStorage(prefix);
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
  });

  // Another account's cache remains when the process ended during its sign-out.
  await removeStorageKeys(CACHE_KEY_PREFIX, prefix).catch(noop);
  // The server has everything in the cache, so a storage failure only costs a later download.
  await persister.restoreQueries(queryClient).catch(noop);

  queryClient.getQueryCache().subscribe((event) => {
    if (signal.aborted || event.query.meta?.isMemoryOnly) return;
    if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQuery(event.query).catch(noop);
    } else if (event.type === 'removed') {
      Promise.resolve(storage.removeItem(`${prefix}-${event.query.queryHash}`)).catch(noop);
    }
  });
}

export function deletePersistedCache(userId: string): Promise<void> {
  return removeStorageKeys(getStoragePrefix(userId));
}
