import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../../../src/device/native/pickers';

jest.mock('@react-native-documents/picker', () => require('../../support/documentPickerMock'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('asks for photos in a compatible format instead of HEIC', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });
  await pickers.pickImage();
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
});

it('returns null when the photo picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickers.pickImage()).toBeNull();
});

it('rejects when the photo picker reports an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
  await expect(pickers.pickImage()).rejects.toThrow('errorCode=others');
});

it('appends a picked document to a form by its URI', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'flyer.pdf', size: 10 }]);
  const form = { append: jest.fn() };
  (await pickers.pickDocument('pdf')).appendTo(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'content://documents/1',
    name: 'flyer.pdf',
    type: 'application/octet-stream',
  });
});

it('returns null when the document picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickers.pickDocument('pdf')).toBeNull();
});

it('rejects with any other document picker error', async () => {
  pick.mockRejectedValue(new Error('no file manager'));
  await expect(pickers.pickDocument('pdf')).rejects.toThrow('no file manager');
});
