import { createContext, use } from 'react';
import type { ActiveSession } from '@/sync/activeSession';

/** Null while nobody is signed in. */
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

export function useActiveSession(): ActiveSession {
  const activeSession = use(ActiveSessionContext);
  if (!activeSession) throw new Error('useActiveSession requires a signed-in user');
  return activeSession;
}
