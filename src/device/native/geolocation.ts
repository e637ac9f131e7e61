import { PermissionsAndroid, Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import type { Geolocation } from '../DeviceServices';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 5 * 60_000,
  showLocationDialog: false,
  // Otherwise Android fails at once when only GPS, not Google's location accuracy, is turned on.
  forceRequestLocation: true,
};

export const geolocation: Geolocation = {
  async requestPermission() {
    const result =
      Platform.OS === 'ios'
        ? await GeolocationService.requestAuthorization('whenInUse')
        : await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
    return result === 'granted';
  },
  getCurrentPoint: () =>
    new Promise((resolve, reject) =>
      GeolocationService.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        error => reject(new Error(`position unavailable: code=${error.code}`)),
        POSITION_OPTIONS,
      ),
    ),
};
