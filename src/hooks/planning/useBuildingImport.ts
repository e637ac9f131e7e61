import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import type { PickedFile } from '../../device/DeviceServices';
import {
  type ColumnChoice,
  type ColumnMapping,
  getRefusedColumns,
  importBuildings,
  type ImportRequest,
  type ImportResult,
} from '../../services/api/planning';
import { exceedsMegabytes } from '../../utils/fileSize';
import { useCampaignMutation } from '../campaigns/useCampaignMutation';
import { useJobProgress } from './useJobProgress';

export const MAX_FILE_MEGABYTES = 50;
export const REQUIRED_FIELDS: (keyof ColumnMapping)[] = [
  'street',
  'houseNumber',
  'latitude',
  'longitude',
];

type Source = Pick<ImportRequest, 'file' | 'columnMapping'>;

export interface BuildingImport {
  file: PickedFile | undefined;
  choice: ColumnChoice | undefined;
  preview: ImportResult | undefined;
  previewError: Error | null;
  result: ImportResult | undefined;
  /** The share of the file that was sent, or null when no request is running. */
  uploadShare: number | null;
  /** The share of the file that the server has read. */
  readShare: number;
  isStoring: boolean;
  chooseFile: () => void;
  changeMapping: (columnMapping: ColumnMapping) => void;
  retryPreview: () => void;
  storeBuildings: () => void;
}

/** The steps of an import: choose a file, preview it with adjustable columns, store it. */
export function useBuildingImport(campaignId: string): BuildingImport {
  const { t } = useTranslation();
  const { http, runtime } = useAccount();
  const [file, setFile] = useState<PickedFile>();
  const [choice, setChoice] = useState<ColumnChoice>();
  const [uploadShare, setUploadShare] = useState(0);
  const reading = useJobProgress();

  function sendFile(source: Source, dryRun: boolean): Promise<ImportResult> {
    setUploadShare(0);
    const jobId = reading.startJob();
    return importBuildings(http, campaignId, {
      ...source,
      jobId,
      dryRun,
      onProgress: setUploadShare,
    });
  }

  const storing = useCampaignMutation(campaignId, (_http, source: Source) =>
    sendFile(source, false),
  );
  const previewing = useMutation({
    mutationFn: (source: Source) => sendFile(source, true),
    meta: { showsOwnError: true },
  });

  function requestPreview(source: Source): void {
    // Callbacks given here run only for the latest request.
    previewing.mutate(source, {
      onSuccess: setChoice,
      onError: error => setChoice(current => getRefusedColumns(error) ?? current),
    });
  }

  const picking = useMutation({
    mutationFn: () => runtime.device.pickers.pickDocument('any'),
    onSuccess(pickedFile) {
      if (pickedFile && exceedsMegabytes(pickedFile.size, MAX_FILE_MEGABYTES)) {
        runtime.overlays.showToast(
          t('imports.tooLarge', { megabytes: MAX_FILE_MEGABYTES }),
          'danger',
        );
      } else if (pickedFile) {
        setFile(pickedFile);
        setChoice(undefined);
        requestPreview({ file: pickedFile });
      }
    },
  });

  function changeMapping(columnMapping: ColumnMapping): void {
    setChoice(current => current && { columns: current.columns, columnMapping });
    previewing.reset();
    // Each preview uploads the file, so none is requested that the server must refuse.
    if (file && REQUIRED_FIELDS.every(field => columnMapping[field].length > 0)) {
      requestPreview({ file, columnMapping });
    }
  }

  const source = file && { file, columnMapping: choice?.columnMapping };
  return {
    file,
    choice,
    preview: previewing.data,
    previewError: previewing.error,
    result: storing.data,
    uploadShare: previewing.isPending || storing.isPending ? uploadShare : null,
    readShare: reading.share,
    isStoring: storing.isPending,
    chooseFile: () => picking.mutate(),
    changeMapping,
    retryPreview: () => source && requestPreview(source),
    storeBuildings: () => source && storing.mutate(source),
  };
}
