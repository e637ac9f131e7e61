import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../DeviceServices';

export const sharing: Sharing = {
  // Android ignores Share's `url`, so links are part of `message`.
  async shareMessage(title, message) {
    await Share.share({ title, message }, { subject: title });
  },
  copyText: text => Clipboard.setString(text),
};
