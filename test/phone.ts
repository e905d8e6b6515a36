import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { PERSISTED_STORES } from '@/stores/restoreStores';

let isPhoneOnline = true;
const netInfoListeners = new Set<(state: object) => void>();

NetInfo.addEventListener.mockImplementation((listener) => {
  netInfoListeners.add(listener);
  listener({ isConnected: isPhoneOnline });
  return () => netInfoListeners.delete(listener);
});

const appStateListeners = new Set<(appState: string) => void>();

AppState.addEventListener.mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(appState: 'active' | 'background') {
  appStateListeners.forEach((listener) => listener(appState));
}

export function getIsPhoneOnline() {
  return isPhoneOnline;
}

/** Reports the change through NetInfo. While offline, every request of `mockApi` fails. */
export function setPhoneOnline(isOnline: boolean) {
  isPhoneOnline = isOnline;
  netInfoListeners.forEach((listener) => listener({ isConnected: isOnline }));
}

/** Empties the stores as the end of the process would, without writing to AsyncStorage. */
export function resetMemoryState() {
  for (const store of PERSISTED_STORES) {
    const { storage } = store.persist.getOptions();
    store.persist.setOptions({ storage: { ...storage, setItem: () => {} } });
    store.setState(store.getInitialState(), true);
    store.persist.setOptions({ storage });
  }
}

/** Creates a file in the cache directory, as the camera or the recorder does, and returns its uri. */
export function createCapturedFile(fileName = 'capture.jpg') {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write('media');
  return file.uri;
}
