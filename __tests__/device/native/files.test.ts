import { saveDocuments } from '@react-native-documents/picker';
import { files } from '../../../src/device/native/files';

const mockPaths = new Set();
const mockRequests = [];

jest.mock('@react-native-documents/picker', () => require('../../support/documentPickerMock'));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-blob-util', () => ({
  config: ({ path }) => ({ fetch: (...args) => mockFetch(path, args) }),
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async path => [...mockPaths].some(item => `${item}/`.startsWith(`${path}/`)),
    unlink: async path =>
      mockPaths.forEach(item => `${item}/`.startsWith(`${path}/`) && mockPaths.delete(item)),
    mv: async (source, destination) => mockPaths.delete(source) && mockPaths.add(destination),
  },
}));

function mockFetch(path, args) {
  const request = { args };
  const promise = new Promise((resolve, reject) => {
    request.respond = info => resolve({ info: () => info });
    request.cancel = () => reject(new Error('canceled'));
  });
  mockPaths.add(path);
  mockRequests.push(request);
  return Object.assign(promise, {
    cancel: request.cancel,
    progress: listener => (request.reportProgress = listener),
  });
}

const DOWNLOAD = {
  url: 'https://example.org/1',
  headers: { Authorization: 'Bearer token' },
  fileName: 'flyer.pdf',
};
const MIME_TYPE = 'application/pdf';
const PDF_RESPONSE = { status: 200, headers: { 'Content-Type': MIME_TYPE } };
const PATH = '/cache/files/flyer.pdf';

/** Answers the request that `operation` starts, and returns the operation's result. */
async function respondTo(operation, response = PDF_RESPONSE) {
  await jest.advanceTimersByTimeAsync(0);
  mockRequests.at(-1).respond(response);
  return operation;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPaths.clear();
  mockRequests.length = 0;
});

describe('cacheFile', () => {
  const cacheFile = () => files.cacheFile(DOWNLOAD, MIME_TYPE);

  it('requests the file with its headers', async () => {
    await respondTo(cacheFile());
    expect(mockRequests[0].args).toEqual(['GET', DOWNLOAD.url, DOWNLOAD.headers]);
  });

  it('returns a cached file without a request', async () => {
    await respondTo(cacheFile());
    expect(await cacheFile()).toBe(`file://${PATH}`);
    expect(mockRequests).toHaveLength(1);
  });

  it('shares one request between concurrent calls', async () => {
    await respondTo(Promise.all([cacheFile(), cacheFile()]));
    expect(mockRequests).toHaveLength(1);
  });

  it('accepts a response whose headers were not reported', async () => {
    expect(await respondTo(cacheFile(), { status: 200 })).toBe(`file://${PATH}`);
  });

  it.each([
    ['an error status', { status: 404, headers: {} }],
    ["a captive portal's page", { status: 200, headers: { 'Content-Type': 'text/html' } }],
  ])('keeps nothing of %s', async (_name, response) => {
    await expect(respondTo(cacheFile(), response)).rejects.toThrow('download failed');
    expect(mockPaths.size).toBe(0);
  });

  it('downloads again after a failure', async () => {
    await respondTo(cacheFile(), { status: 503 }).catch(() => {});
    expect(await respondTo(cacheFile())).toBe(`file://${PATH}`);
  });

  it('cancels a stalled download', async () => {
    const failure = cacheFile().catch(error => error.message);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await failure).toBe('canceled');
  });

  it('lets a slow download finish', async () => {
    const uri = cacheFile();
    await jest.advanceTimersByTimeAsync(20_000);
    mockRequests[0].reportProgress();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await respondTo(uri)).toBe(`file://${PATH}`);
  });
});

describe('clearCache', () => {
  it('deletes cached files', async () => {
    mockPaths.add(PATH);
    await files.clearCache();
    expect(mockPaths.size).toBe(0);
  });

  it('cancels a running download', async () => {
    const failure = files.cacheFile(DOWNLOAD, MIME_TYPE).catch(error => error.message);
    await jest.advanceTimersByTimeAsync(0);
    await files.clearCache();
    expect(await failure).toBe('canceled');
  });
});

describe('exportFile', () => {
  const exportFile = () =>
    respondTo(files.exportFile({ ...DOWNLOAD, fileName: 'my data.pdf' }, MIME_TYPE));

  beforeEach(() => {
    saveDocuments.mockResolvedValue([{ error: null }]);
  });

  it('passes an encoded URI to the save dialog', async () => {
    await exportFile();
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/files/my%20data.pdf'],
      fileName: 'my data.pdf',
      mimeType: MIME_TYPE,
      copy: true,
    });
  });

  it('leaves no copy in the cache', async () => {
    await exportFile();
    expect(mockPaths.size).toBe(0);
  });

  it('returns false when the user cancels', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await exportFile()).toBe(false);
  });

  it('rejects when the file cannot be written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'disk full' }]);
    await expect(exportFile()).rejects.toThrow('disk full');
  });
});
