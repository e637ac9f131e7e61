import { useTranslation } from 'react-i18next';
import { useRuntime } from '../contexts/RuntimeContext';
import type { operations } from '../services/api/schema';

export interface SharedRecord {
  kind: operations['get_share_page']['parameters']['path']['kind'];
  id: string;
  title: string;
  /** A line between the title and the link, such as an event's time and place. */
  detail?: string;
}

interface ShareActions {
  shareLink: () => void;
  copyLink: () => void;
}

export function useShare({ kind, id, title, detail }: SharedRecord): ShareActions {
  const { t } = useTranslation();
  const { apiUrl, device, overlays } = useRuntime();
  const link = `${apiUrl}/share/${kind}/${id}`;
  return {
    shareLink() {
      device.sharing
        .shareMessage(title, [title, detail, link].filter(Boolean).join('\n'))
        .catch(error => overlays.showError(error));
    },
    copyLink() {
      device.sharing.copyText(link);
      overlays.showToast(t('sharing.copied'));
    },
  };
}
