import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../DeviceServices';

export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function createPickedFile(uri: string, name: string, size: number | null): PickedFile {
  // The server determines the type from the content. Android only requires that one is given.
  const formPart = { uri, name, type: 'application/octet-stream' };
  return { name, size, appendTo: (form, fieldName) => form.append(fieldName, formPart) };
}

export const pickers: Pickers = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`image picker failed: errorCode=${response.errorCode}`);
    }
    const asset = response.assets?.[0];
    return asset?.uri
      ? createPickedFile(asset.uri, asset.fileName ?? 'photo', asset.fileSize ?? null)
      : null;
  },
  async pickDocument(kind) {
    try {
      const [document] = await pick({ type: kind === 'pdf' ? types.pdf : types.allFiles });
      return createPickedFile(document.uri, document.name ?? 'file', document.size);
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
