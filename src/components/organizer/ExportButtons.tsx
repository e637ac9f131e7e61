import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CsvExport,
  useAttendeesExport,
  useSignersExport,
} from '../../hooks/exports/useCsvExports';
import type { MovementEvent } from '../../services/api/events';
import type { Petition } from '../../services/api/petitions';
import { Button } from '../ui/Button';

function ExportButton({ label, csv }: { label: string; csv: CsvExport }): ReactElement {
  return (
    <Button
      label={label}
      icon={Download}
      variant="tinted"
      isLoading={csv.isPending}
      onPress={csv.saveFile}
    />
  );
}

export function AttendeesExportButton({ event }: { event: MovementEvent }): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportButton
      label={t('records.event.export', { count: event.goingCount })}
      csv={useAttendeesExport(event)}
    />
  );
}

export function SignersExportButton({ petition }: { petition: Petition }): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportButton
      label={t('records.petition.export', { count: petition.signatureCount })}
      csv={useSignersExport(petition)}
    />
  );
}
