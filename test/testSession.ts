import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/deviceServices';
import { restoreStores } from '@/stores/restoreStores';
import { useSessionStore } from '@/stores/sessionStore';
import { startActiveSession, type ActiveSession } from '@/sync/activeSession';
import { USER_ID } from './factories';
import { API_URL } from './mockApi';
import { resetMemoryState } from './phone';

interface TestSessionOptions {
  userId?: string;
  services?: Partial<AppServices>;
}

let stopCurrentSession = () => {};

afterEach(() => stopCurrentSession());

/** Starts a session without any screen. It replaces the previous one, as a cold start does. */
export async function launchSession({ userId = USER_ID, services }: TestSessionOptions = {}) {
  stopCurrentSession();
  resetMemoryState();
  await restoreStores();

  const session = { token: `token-${userId}`, userId, email: 'rider@example.com' };
  const allServices = { ...createDeviceServices(API_URL), ...services };
  const abortController = new AbortController();
  await useSessionStore.setState({ session });
  const unsubscribe = allServices.connectivity.subscribe((isOnline) =>
    onlineManager.setOnline(isOnline),
  );

  const activeSession = await startActiveSession(session, allServices, abortController);
  activeSession.queryClient.mount();
  stopCurrentSession = () => {
    abortController.abort();
    activeSession.queryClient.unmount();
    unsubscribe();
    stopCurrentSession = () => {};
  };
  return activeSession;
}

export async function waitUntilFetched({ queryClient }: ActiveSession) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
