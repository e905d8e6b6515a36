import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Raising it requires a `migrate` option below: stores hold data that exists nowhere else. */
const STORE_FORMAT_VERSION = 1;

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** The store's `setState` returns a promise that settles when the state is on disk. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: `wearline:store:${name}`,
      version: STORE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
