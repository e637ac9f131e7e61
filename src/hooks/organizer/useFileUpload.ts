import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { ApiError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { postFile } from '../../services/api/upload';
import { exceedsMegabytes } from '../../utils/fileSize';

type FileKind = Schemas['FileKind'];

export const UPLOAD_MUTATION_KEY = ['upload'];
const MAX_MEGABYTES: Record<FileKind, number> = { image: 20, pdf: 50 };

/** Picks a file and uploads it. The result is null when the user cancels the picker. */
export function useFileUpload(
  onProgress: (share: number) => void,
): UseMutationResult<Schemas['FileRead'] | null, Error, FileKind> {
  const { http, runtime } = useAccount();
  const { pickers } = runtime.device;
  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn(kind) {
      onProgress(0);
      const file = await (kind === 'image' ? pickers.pickImage() : pickers.pickDocument('pdf'));
      if (file && exceedsMegabytes(file.size, MAX_MEGABYTES[kind])) {
        throw new ApiError(413, { code: 'file_too_large', detail: `size=${file.size}` });
      }
      return file && postFile<Schemas['FileRead']>(http, '/files', { file, onProgress });
    },
    meta: { showsOwnError: true },
  });
}
