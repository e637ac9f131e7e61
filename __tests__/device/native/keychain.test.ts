import { Platform } from 'react-native';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from '../../../src/device/native/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'org.stoopside.session';

it.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads the credentials %p as %p', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);
  expect(await keychain.readToken()).toBe(expected);
});

describe('a failed read', () => {
  function failRead(platform, code) {
    jest.replaceProperty(Platform, 'OS', platform);
    getGenericPassword.mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  afterEach(() => jest.restoreAllMocks());

  it('counts as no token when Android cannot decrypt it', async () => {
    failRead('android', 'E_INTERNAL_ERROR');
    expect(await keychain.readToken()).toBeNull();
  });

  it.each([
    ['android', 'E_STORAGE_ACCESS_ERROR'],
    ['ios', 'E_INTERNAL_ERROR'],
  ])('rejects on %s with %s', async (platform, code) => {
    failRead(platform, code);
    await expect(keychain.readToken()).rejects.toThrow(code);
  });
});

it('stores the token for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service });
  await keychain.writeToken('secret');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service,
    accessible: 'thisDeviceOnly',
  });
});

it('rejects when the write is refused', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.writeToken('secret')).rejects.toThrow('refused the write');
});

it('deletes the token of the same service', async () => {
  await keychain.deleteToken();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
