import { useTranslation } from 'react-i18next';
import { type DoorLog, removeDoorLog } from '../../services/api/doorLogs';
import { useServerCommand } from '../useServerCommand';

/** Returns a function that removes `log` after a confirmation. */
export function useRemoveLog(log: DoorLog, onSuccess?: () => void): () => void {
  const { t } = useTranslation();
  const { runCommand } = useServerCommand();
  const doors = t('doorLogs.doors', { count: log.knocked });
  return () =>
    runCommand({
      confirmation: {
        title: t('lead.removeTitle'),
        message: t('doorLogs.undoMessage', { doors, address: log.address }),
        confirmLabel: t('lead.removeLog'),
        isDestructive: true,
      },
      sendRequest: http => removeDoorLog(http, log.id),
      successMessage: t('lead.removed'),
      onSuccess,
    });
}
