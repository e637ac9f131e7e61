import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../DeviceServices';

const service = 'org.stoopside.session';

export const keychain: Keychain = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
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
