import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    // Only isConnected is read, so NetInfo's probe of a third-party host is switched off.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });

    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
