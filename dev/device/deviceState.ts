import { createStore, type StoreApi } from 'zustand';
import type { ColorScheme } from '../../src/constants/theme';
import type { Unsubscribe } from '../../src/device/DeviceServices';

/** The switches of a fake phone. Tests and the preview's panel set them. */
export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  scheme: ColorScheme;
  allowsCalendar: boolean;
  allowsLocation: boolean;
  allowsNotifications: boolean;
  /** What the app asked the system to do, newest first. */
  activity: string[];
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(initialState: Partial<DeviceState>): DeviceStore {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    scheme: 'light',
    allowsCalendar: true,
    allowsLocation: true,
    allowsNotifications: true,
    activity: [],
    ...initialState,
  }));
}

export function subscribeToSwitch<Name extends keyof DeviceState>(
  store: DeviceStore,
  name: Name,
  listener: (value: DeviceState[Name]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) {
      listener(state[name]);
    }
  });
}

export function recordActivity(store: DeviceStore, description: string): void {
  store.setState(state => ({ activity: [description, ...state.activity] }));
}
