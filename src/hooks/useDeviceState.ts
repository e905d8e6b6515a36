import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Connectivity } from '@/services/connectivity';

/** TanStack Query listens only to browser events, so the phone's are fed to it here. */
export function useDeviceStateListeners(connectivity: Connectivity): void {
  useEffect(() => {
    const unsubscribe = connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [connectivity]);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
