import { Platform } from 'react-native';
import Config from 'react-native-config';

const DEBUG_API_URL = 'http://localhost:8000';

export function getApiUrl(): string {
  const apiUrl = Config.API_URL || (__DEV__ ? DEBUG_API_URL : '');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`a release build needs an https:// API_URL in .env, got API_URL='${apiUrl}'`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Google Maps crashes when it mounts without a key. Apple Maps needs none. */
export function isMapConfigured(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
