import type { Download, Files } from '../../src/device/DeviceServices';
import type { DeviceStore } from '../device/deviceState';
import { fetchDownload } from '../device/FakeFiles';

const ACCEPTED_TYPES = { image: 'image/*', pdf: 'application/pdf', any: '' };

export function chooseBrowserFile(kind: keyof typeof ACCEPTED_TYPES): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export class BrowserFiles implements Files {
  constructor(
    private readonly store: DeviceStore,
    private readonly cacheName: string,
  ) {}

  async cacheFile(download: Download): Promise<string> {
    const cache = await caches.open(this.cacheName);
    let response = await cache.match(download.fileName);
    if (!response) {
      response = await fetchDownload(this.store, download);
      await cache.put(download.fileName, response.clone());
    }
    return URL.createObjectURL(await response.blob());
  }

  async clearCache(): Promise<void> {
    await caches.delete(this.cacheName);
  }

  async exportFile(download: Download): Promise<boolean> {
    const response = await fetchDownload(this.store, download);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = download.fileName;
    link.click();
    return true;
  }
}
