import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getApiUrl, isMapConfigured } from '../../../src/device/native/config';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

it('defaults to the development server in a debug build', () => {
  Config.API_URL = '';
  expect(getApiUrl()).toBe('http://localhost:8000');
});

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://example.org/';
  expect(getApiUrl()).toBe('https://example.org');
});

it.each(['', 'http://example.org'])('refuses API_URL=%p in a release build', apiUrl => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Config.API_URL = apiUrl;
  expect(getApiUrl).toThrow('needs an https:// API_URL');
});

it.each([
  ['android', '', false],
  ['android', 'key', true],
  ['ios', '', true],
])('on %s with the Maps key %p, has maps: %s', (platform, key, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = key;
  expect(isMapConfigured()).toBe(expected);
});
