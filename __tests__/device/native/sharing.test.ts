import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import { sharing } from '../../../src/device/native/sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('shares the link in the message, with the title as the subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareMessage('Rally', 'https://example.org');
  expect(share).toHaveBeenCalledWith(
    { title: 'Rally', message: 'https://example.org' },
    { subject: 'Rally' },
  );
});

it('copies text to the clipboard', () => {
  sharing.copyText('https://example.org');
  expect(Clipboard.setString).toHaveBeenCalledWith('https://example.org');
});
