import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { DoorLog } from '../../services/api/doorLogs';
import { describeAuthor, describeCorrection } from '../doorLogs/logText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

export const TeamLogRow = memo(({ log }: { log: DoorLog }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const dateFormat = useDateFormat();
  const summary = [
    describeAuthor(log, userId),
    t('doorLogs.doors', { count: log.knocked }),
    describeCorrection(log, userId),
  ];
  return (
    <ListRow
      leading={<Avatar id={log.userId ?? ''} name={log.authorName ?? ''} />}
      title={log.address}
      subtitle={`${summary.filter(Boolean).join(', ')}\n${dateFormat.formatNearDateTime(log.loggedAt)}`}
      onPress={() => navigation.navigate('CorrectLog', { log })}
    />
  );
});
