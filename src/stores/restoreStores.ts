import { usePreferencesStore } from './preferencesStore';
import { useScanQueueStore } from './scanQueueStore';
import { useSessionStore } from './sessionStore';
import { useUnsyncedChangesStore } from './unsyncedChangesStore';

export const PERSISTED_STORES = [
  useSessionStore,
  usePreferencesStore,
  useScanQueueStore,
  useUnsyncedChangesStore,
];

/** A store whose saved value is unreadable keeps its initial state. */
export async function restoreStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
