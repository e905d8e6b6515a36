import type { AuthResponse } from '@/types/api';
import { createPersistedStore } from './createPersistedStore';

export interface Session {
  token: string;
  userId: string;
  email: string;
}

interface SessionState {
  session: Session | null;
  /** Set when the server ended the last session, so that Sign in can explain it. */
  expiredEmail: string | null;
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  session: null,
  expiredEmail: null,
});

export async function saveSession({ token, user }: AuthResponse): Promise<void> {
  const session = { token, userId: user.id, email: user.email };
  await useSessionStore.setState({ session, expiredEmail: null });
}

export async function clearSession(expiredEmail: string | null): Promise<void> {
  await useSessionStore.setState({ session: null, expiredEmail });
}
