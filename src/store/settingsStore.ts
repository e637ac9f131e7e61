import type { ColorScheme } from '../constants/theme';
import type { KeyValueStorage } from '../device/DeviceServices';
import { SETTINGS_KEY } from '../services/runtime/storageKeys';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export type AppearancePreference = ColorScheme | 'system';

interface SettingsState {
  appearance: AppearancePreference;
}

export type SettingsStore = PersistedStore<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistedStore<SettingsState>(storage, SETTINGS_KEY, { appearance: 'system' });
}
