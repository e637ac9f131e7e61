import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../DeviceServices';

const service = 'org.stoopside.session';

/**
 * The library replaces a Keystore key that Android cannot recover, so no retry can decrypt the token
 * again. Signing in again keeps the outbox, which a reinstall would lose.
 */
function isDecryptionFailure(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return Platform.OS === 'android' && code === ERROR_CODE.INTERNAL_ERROR;
}

export const keychain: Keychain = {
  async readToken() {
    try {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (isDecryptionFailure(error)) {
        return null;
      }
      throw error;
    }
  },
  async writeToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('token', token, { service, accessible }))) {
      throw new Error(`keychain refused the write for service=${service}`);
    }
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
