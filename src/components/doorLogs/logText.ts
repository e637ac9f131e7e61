import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../i18n';
import type { HistoryLog } from '../../services/outbox/history';
import type { ChipProps } from '../ui/Chip';

export function describeAuthor(log: HistoryLog, userId: string): string {
  if (log.userId === null) {
    return t('doorLogs.formerMember');
  }
  return log.userId === userId ? t('doorLogs.you') : log.authorName || t('teams.unnamed');
}

export function describeCorrection(log: HistoryLog, userId: string): string | null {
  if (log.correctedById === userId) {
    return t('doorLogs.correctedByYou');
  }
  return log.correctedByName ? t('doorLogs.correctedBy', { name: log.correctedByName }) : null;
}

export function getStateChip({ syncState, rejectionReason }: HistoryLog): ChipProps {
  switch (syncState) {
    case 'pending':
      return { label: t('doorLogs.state.pending'), tone: 'warning', icon: Clock };
    case 'synced':
      return { label: t('doorLogs.state.synced'), tone: 'success', icon: Check };
    case 'rejected': {
      const state = rejectionReason === 'exceeds_door_count' ? 'recount' : 'rejected';
      return { label: t(`doorLogs.state.${state}`), tone: 'danger', icon: TriangleAlert };
    }
  }
}
