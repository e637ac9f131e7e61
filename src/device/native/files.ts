import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Download, Files } from '../DeviceServices';
import { isCancellation } from './pickers';

const CACHE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/files`;

/** Downloads to a temporary path first, so that `path` never holds a partial or wrong body. */
async function downloadToPath({ url, headers }: Download, path: string): Promise<void> {
  const response = await BlobUtil.config({ path: `${path}.part` }).fetch('GET', url, headers);
  const { status } = response.info();
  if (status !== 200) {
    await BlobUtil.fs.unlink(response.path());
    throw new Error(`download failed: status=${status}`);
  }
  await BlobUtil.fs.mv(response.path(), path);
}

async function deleteIfExists(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export const files: Files = {
  async cacheFile(download) {
    const path = `${CACHE_DIRECTORY}/${download.fileName}`;
    if (!(await BlobUtil.fs.exists(path))) {
      await downloadToPath(download, path);
    }
    return `file://${path}`;
  },
  clearCache: () => deleteIfExists(CACHE_DIRECTORY),
  async exportFile(download, mimeType) {
    const { fileName } = download;
    const path = `${CACHE_DIRECTORY}/${fileName}`;
    try {
      await downloadToPath(download, path);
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
