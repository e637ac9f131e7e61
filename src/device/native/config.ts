import { Platform } from 'react-native';
import Config from 'react-native-config';

const DEBUG_API_URL = 'http://localhost:8000';

export function getApiUrl(): string {
  const apiUrl = Config.API_URL || (__DEV__ ? DEBUG_API_URL : '');
  if (!apiUrl) {
    throw new Error('API_URL is not set in .env');
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Google Maps crashes when it mounts without a key. Apple Maps needs none. */
export function isMapConfigured(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
