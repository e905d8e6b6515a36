import { noop } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createHttpClient } from '@/api/httpClient';
import type { AppServices } from '@/services/appServices';
import { clearPreferences } from '@/stores/preferencesStore';
import { clearSession, type Session } from '@/stores/sessionStore';
import { removeUnsyncedChanges } from '@/stores/unsyncedChangesStore';
import { startBackgroundSync } from './backgroundSync';
import { deletePersistedCache, startCachePersistence } from './cachePersistence';
import { createQueryClient } from './queries';
import { deleteUnqueuedMedia, discardQueuedScans } from './scanQueue';
import type { SyncContext } from './syncContext';

/** A signed-in user's HTTP client, cache and background sync. */
export interface ActiveSession extends SyncContext, Session {
  syncNow(): void;
  /** Ends the session on this phone and deletes all of the user's local data. */
  endAndErase(): Promise<void>;
}

/** Resolves once the saved cache is loaded. Aborting `abortController` stops all background work. */
export async function startActiveSession(
  session: Session,
  services: AppServices,
  abortController: AbortController,
): Promise<ActiveSession> {
  const { userId, token, email } = session;
  const { signal } = abortController;

  async function endSession(expiredEmail: string | null): Promise<void> {
    abortController.abort();
    await Promise.allSettled([
      deletePersistedCache(userId),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      clearSession(expiredEmail),
    ]);
  }

  // Unsynced scans and changes stay for this user's next sign-in. A late 401 must not end the
  // session that followed this one.
  function handleUnauthorised(): void {
    if (!signal.aborted) void endSession(email);
  }

  async function endAndErase(): Promise<void> {
    await Promise.allSettled([
      endSession(null),
      discardQueuedScans(services.mediaStorage, (scan) => scan.userId === userId),
      removeUnsyncedChanges((change) => change.userId === userId),
      clearPreferences(userId),
    ]);
  }

  const http = createHttpClient(services.apiUrl, { token, onUnauthorised: handleUnauthorised });
  const context: SyncContext = { userId, http, queryClient: createQueryClient(), services, signal };

  await startCachePersistence(context.queryClient, userId, signal);
  await deleteUnqueuedMedia(services.mediaStorage).catch(noop);
  const syncNow = signal.aborted ? noop : startBackgroundSync(context);

  return { ...context, ...session, syncNow, endAndErase };
}
