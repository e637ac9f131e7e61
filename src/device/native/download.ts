import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { Download } from '../DeviceServices';

const STALL_TIMEOUT_MS = 30_000;

const activeRequests = new Set<StatefulPromise<FetchBlobResponse>>();

export async function deleteIfExists(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** The library sets no read timeout on Android, so a stalled request is cancelled here. */
async function fetchToPath({ url, headers }: Download, path: string): Promise<FetchBlobResponse> {
  const request = BlobUtil.config({ path, followRedirect: false }).fetch('GET', url, headers);
  let stallTimer = setTimeout(() => request.cancel(), STALL_TIMEOUT_MS);
  request.progress(() => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => request.cancel(), STALL_TIMEOUT_MS);
  });
  activeRequests.add(request);
  try {
    return await request;
  } finally {
    clearTimeout(stallTimer);
    activeRequests.delete(request);
  }
}

/** A captive portal answers 200 with its own HTML page. */
function checkResponse(response: FetchBlobResponse, mimeType: string): void {
  // On iOS the headers arrive in a separate event, and are missing when that event comes late.
  const { status, headers = {} } = response.info();
  const [, contentType = mimeType] =
    Object.entries<string>(headers).find(([name]) => name.toLowerCase() === 'content-type') ?? [];
  if (status !== 200 || !contentType.startsWith(mimeType)) {
    throw new Error(`download failed: status=${status}, contentType=${contentType}`);
  }
}

/** Downloads to a temporary path first, so that `path` never holds a partial or wrong body. */
export async function downloadFile(
  download: Download,
  mimeType: string,
  path: string,
): Promise<void> {
  const temporaryPath = `${path}.part`;
  try {
    checkResponse(await fetchToPath(download, temporaryPath), mimeType);
    // On iOS, mv fails when the destination exists.
    await deleteIfExists(path);
    await BlobUtil.fs.mv(temporaryPath, path);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

export function cancelDownloads(): void {
  activeRequests.forEach(request => request.cancel());
}
