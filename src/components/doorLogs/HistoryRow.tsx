import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useOutboxState } from '../../hooks/doorLogs/useOutboxState';
import { useUndoLog } from '../../hooks/doorLogs/useUndoLog';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getUndoneLogIds } from '../../services/outbox/entries';
import type { HistoryLog } from '../../services/outbox/history';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { describeAuthor, describeCorrection, getStateChip } from './logText';

/** Moves the wide chip of a rejected log below its reason. */
const MIN_REJECTION_WIDTH = 220;

interface Props {
  log: HistoryLog;
  /** Names the building instead of the author. */
  showsAddress?: boolean;
  onUndo?: (logId: string) => void;
}

/** A door log with its sync state. Its author can undo it. */
export function HistoryRow({ log, showsAddress, onUndo }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const overlays = useOverlays();
  const dateFormat = useDateFormat();
  const undoLog = useUndoLog(onUndo);
  const isUndoPending = getUndoneLogIds(useOutboxState().entries).has(log.id);
  const doors = t('doorLogs.doors', { count: log.knocked });
  const title = showsAddress ? log.address : `${doors} · ${describeAuthor(log, userId)}`;
  const details = [
    showsAddress && doors,
    dateFormat.formatNearDateTime(log.loggedAt),
    describeCorrection(log, userId),
    log.rejectionReason && t(`doorLogs.reasons.${log.rejectionReason}`),
  ];

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await overlays.askConfirmation({
      title: t('doorLogs.undoTitle'),
      message: t('doorLogs.undoMessage', { doors, address: log.address }),
      confirmLabel: t('doorLogs.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      undoLog.mutate(log);
    }
  }

  return (
    <Row gap="xs">
      <Column fill>
        <ListRow
          title={title}
          subtitle={details.filter(Boolean).join(' · ')}
          minTextWidth={log.rejectionReason ? MIN_REJECTION_WIDTH : undefined}
          trailing={
            isUndoPending ? (
              <Chip label={t('doorLogs.state.undoing')} tone="warning" icon={Clock} />
            ) : (
              <Chip {...getStateChip(log)} />
            )
          }
        />
      </Column>
      {log.userId === userId && !isUndoPending && (
        <IconButton
          label={t('doorLogs.undoNamed', { description: title })}
          icon={Undo2}
          color="textMuted"
          onPress={confirmUndo}
        />
      )}
    </Row>
  );
}
