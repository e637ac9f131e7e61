import { PermissionsAndroid, Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import { geolocation } from '../../../src/device/native/geolocation';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('asks iOS for location only while in use', async () => {
  await geolocation.requestPermission();
  expect(GeolocationService.requestAuthorization).toHaveBeenCalledWith('whenInUse');
});

it('asks Android only for approximate location', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  await geolocation.requestPermission();
  expect(request).toHaveBeenCalledWith('android.permission.ACCESS_COARSE_LOCATION');
});

it.each([
  ['granted', true],
  ['denied', false],
  ['disabled', false],
])('maps the permission status %s to %s', async (status, expected) => {
  GeolocationService.requestAuthorization.mockResolvedValue(status);
  expect(await geolocation.requestPermission()).toBe(expected);
});

it('returns the position as a point', async () => {
  GeolocationService.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 40, longitude: -73 } }),
  );
  expect(await geolocation.getCurrentPoint()).toEqual({ lat: 40, lng: -73 });
});

it('rejects when the position times out', async () => {
  GeolocationService.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3 }),
  );
  await expect(geolocation.getCurrentPoint()).rejects.toThrow('code=3');
});
