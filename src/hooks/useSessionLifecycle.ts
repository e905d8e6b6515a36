import { useEffect, useState } from 'react';
import type { AppServices } from '@/services/appServices';
import { restoreStores } from '@/stores/restoreStores';
import { useSessionStore } from '@/stores/sessionStore';
import { startActiveSession, type ActiveSession } from '@/sync/activeSession';

interface SessionLifecycle {
  /** False until the phone's saved session, if any, and its cache are loaded. */
  isRestored: boolean;
  activeSession: ActiveSession | null;
}

/** Keeps one ActiveSession running for the session in the store. */
export function useSessionLifecycle(services: AppServices): SessionLifecycle {
  const session = useSessionStore((state) => state.session);
  const [areStoresRestored, setAreStoresRestored] = useState(false);
  const [isRestored, setIsRestored] = useState(false);
  const [startedSession, setStartedSession] = useState<ActiveSession | null>(null);

  useEffect(() => {
    void restoreStores().then(() => {
      setAreStoresRestored(true);
      if (!useSessionStore.getState().session) setIsRestored(true);
    });
  }, []);

  useEffect(() => {
    if (!areStoresRestored || !session) return;
    const abortController = new AbortController();
    void startActiveSession(session, services, abortController).then((activeSession) => {
      if (abortController.signal.aborted) return;
      setStartedSession(activeSession);
      setIsRestored(true);
    });
    return () => abortController.abort();
  }, [areStoresRestored, session, services]);

  const isCurrent = startedSession?.token === session?.token;
  return { isRestored, activeSession: isCurrent ? startedSession : null };
}
