import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import { OfflineError } from '../services/api/errors';
import { useIsOnline } from './useIsOnline';

interface FileExport {
  path: string;
  fileName: string;
  mimeType: string;
}

/** Downloads an API path and lets the user choose where to save it. */
export function useExportFile(): UseMutationResult<void, Error, FileExport> {
  const { t } = useTranslation();
  const account = useAccount();
  const { device, overlays } = account.runtime;
  const isOnline = useIsOnline();
  return useMutation({
    async mutationFn({ path, fileName, mimeType }) {
      if (!isOnline) {
        throw new OfflineError(`cannot download path=${path}`);
      }
      if (await device.files.exportFile(account.buildDownload(path, fileName), mimeType)) {
        overlays.showToast(t('common.fileSaved', { fileName }));
      }
    },
  });
}
