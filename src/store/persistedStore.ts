import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../device/DeviceServices';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

/** Creates a store that is saved on each change. `persist.rehydrate()` loads it. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  storageKey: string,
  initialState: State,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: key => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: key => storage.removeMany([key]),
      })),
    }),
  );
}
