import { useTranslation } from 'react-i18next';
import { buildCsvFileName } from '../../utils/fileNames';
import { useExportFile } from '../useExportFile';

export interface CsvExport {
  saveFile: () => void;
  isPending: boolean;
}

function useCsvExport(path: string, title: string): CsvExport {
  const { mutate, isPending } = useExportFile();
  return {
    saveFile: () => mutate({ path, fileName: buildCsvFileName(title), mimeType: 'text/csv' }),
    isPending,
  };
}

export function useBuildingsExport(campaignId: string, name: string, teamId?: string): CsvExport {
  const { t } = useTranslation();
  const query = teamId ? `?teamId=${teamId}` : '';
  return useCsvExport(
    `/campaigns/${campaignId}/buildings.csv${query}`,
    t('exports.buildings', { name }),
  );
}

export function useAttendeesExport(event: { id: string; title: string }): CsvExport {
  const { t } = useTranslation();
  return useCsvExport(
    `/events/${event.id}/attendees.csv`,
    t('exports.attendees', { name: event.title }),
  );
}

export function useSignersExport(petition: { id: string; title: string }): CsvExport {
  const { t } = useTranslation();
  return useCsvExport(
    `/petitions/${petition.id}/signers.csv`,
    t('exports.signers', { name: petition.title }),
  );
}
