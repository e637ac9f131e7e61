import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Download, Files } from '../DeviceServices';
import { cancelDownloads, deleteIfExists, downloadFile } from './download';
import { isCancellation } from './pickers';

const CACHE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/files`;

/** By file name. Concurrent downloads of one file would write to the same temporary path. */
const pendingUris = new Map<string, Promise<string>>();

async function downloadIfMissing(download: Download, mimeType: string): Promise<string> {
  const path = `${CACHE_DIRECTORY}/${download.fileName}`;
  if (!(await BlobUtil.fs.exists(path))) {
    await downloadFile(download, mimeType, path);
  }
  return `file://${path}`;
}

export const files: Files = {
  cacheFile(download, mimeType) {
    const { fileName } = download;
    const pendingUri =
      pendingUris.get(fileName) ??
      downloadIfMissing(download, mimeType).finally(() => pendingUris.delete(fileName));
    pendingUris.set(fileName, pendingUri);
    return pendingUri;
  },
  async clearCache() {
    cancelDownloads();
    // A download that finished after the deletion would leave a file for the next account.
    await Promise.allSettled([...pendingUris.values()]);
    await deleteIfExists(CACHE_DIRECTORY);
  },
  async exportFile(download, mimeType) {
    const { fileName } = download;
    const path = `${CACHE_DIRECTORY}/${fileName}`;
    try {
      await downloadFile(download, mimeType, path);
      const sourceUri = `file://${CACHE_DIRECTORY}/${encodeURIComponent(fileName)}`;
      const [result] = await saveDocuments({
        sourceUris: [sourceUri],
        fileName,
        mimeType,
        copy: true,
      });
      if (result.error) {
        throw new Error(`saving fileName=${fileName} failed: ${result.error}`);
      }
      return true;
    } catch (error) {
      if (isCancellation(error)) {
        return false;
      }
      throw error;
    } finally {
      await deleteIfExists(path);
    }
  },
};
