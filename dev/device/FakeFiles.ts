import type { Download, Files } from '../../src/device/DeviceServices';
import { type DeviceStore, recordActivity } from './deviceState';

export async function fetchDownload(
  store: DeviceStore,
  { url, headers }: Download,
): Promise<Response> {
  if (!store.getState().isOnline) {
    throw new Error('network is off');
  }
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`download failed: status=${response.status}`);
  }
  return response;
}

function checkContentType(response: Response, mimeType: string): void {
  const contentType = response.headers.get('content-type');
  if (!contentType?.startsWith(mimeType)) {
    throw new Error(`download failed: contentType=${contentType}, mimeType=${mimeType}`);
  }
}

export class FakeFiles implements Files {
  readonly cachedFiles = new Map<string, ArrayBuffer>();
  readonly exportedTexts = new Map<string, string>();

  constructor(private readonly store: DeviceStore) {}

  async cacheFile(download: Download, mimeType: string): Promise<string> {
    if (!this.cachedFiles.has(download.fileName)) {
      const response = await fetchDownload(this.store, download);
      checkContentType(response, mimeType);
      this.cachedFiles.set(download.fileName, await response.arrayBuffer());
    }
    return `file:///cache/${download.fileName}`;
  }

  async clearCache(): Promise<void> {
    this.cachedFiles.clear();
  }

  async exportFile(download: Download, mimeType: string): Promise<boolean> {
    const response = await fetchDownload(this.store, download);
    checkContentType(response, mimeType);
    this.exportedTexts.set(download.fileName, await response.text());
    recordActivity(this.store, `Saved ${download.fileName}`);
    return true;
  }
}
