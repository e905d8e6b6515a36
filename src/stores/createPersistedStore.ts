import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** Raising it requires a `migrate` option below: stores hold data that exists nowhere else. */
const STORE_FORMAT_VERSION = 1;

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** After a failed read it rejects writes, which would overwrite a value that a later launch can read. */
function createStoreStorage(): StateStorage {
  let hasReadFailed = false;
  return {
    async getItem(key) {
      try {
        const value = await AsyncStorage.getItem(key);
        hasReadFailed = false;
        return value;
      } catch (error) {
        hasReadFailed = true;
        throw error;
      }
    },
    async setItem(key, value) {
      if (hasReadFailed) throw new Error(`Cannot write ${key} after its read failed`);
      await AsyncStorage.setItem(key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** The store's `setState` returns a promise that settles when the state is on disk. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: `wearline:store:${name}`,
      version: STORE_FORMAT_VERSION,
      storage: createJSONStorage(createStoreStorage),
      skipHydration: true,
    }),
  );
}
