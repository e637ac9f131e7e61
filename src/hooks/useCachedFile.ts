import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { OfflineError } from '../services/api/errors';
import type { Schemas } from '../services/api/types';
import type { Account } from '../services/runtime/Account';

type FileKind = Schemas['FileKind'];

/** iOS picks the decoder of a local file by its extension. The server stores images as JPEG. */
const EXTENSIONS: Record<FileKind, string> = { image: 'jpg', pdf: 'pdf' };
const MIME_TYPES: Record<FileKind, string> = { image: 'image/jpeg', pdf: 'application/pdf' };

/** The query for the local URI of an uploaded file. Prefetch it to have the file offline. */
export function buildCachedFileQuery(
  account: Account,
  fileUrl: string,
  kind: FileKind,
): FetchQueryOptions<string> {
  const { device, connectivityStore } = account.runtime;
  const fileName = `${fileUrl.split('/').pop()}.${EXTENSIONS[kind]}`;
  return {
    queryKey: ['files', fileUrl],
    async queryFn() {
      try {
        const download = account.buildDownload(fileUrl, fileName);
        return await device.files.cacheFile(download, MIME_TYPES[kind]);
      } catch (error) {
        const { hasNetwork } = connectivityStore.getState();
        throw hasNetwork ? error : new OfflineError(`cannot download fileUrl=${fileUrl}`);
      }
    },
    staleTime: Infinity,
    // The system can empty or move the cache directory between launches.
    meta: { persist: 'never' },
  };
}

/** Downloads an uploaded file once, with the session's token. `data` is its local URI. */
export function useCachedFile(fileUrl: string, kind: FileKind): UseQueryResult<string> {
  return useQuery(buildCachedFileQuery(useAccount(), fileUrl, kind));
}
