import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUncountedLogs } from '../../hooks/doorLogs/useLogHistory';
import { NoticeRow } from '../ui/NoticeRow';

export function UncountedLogsNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logs = useUncountedLogs();
  const pendingCount = logs.filter(log => log.syncState === 'pending').length;
  const rejectedCount = logs.length - pendingCount;
  const openLogs = (): void => navigation.navigate('UncountedLogs');
  return (
    <>
      {pendingCount > 0 && (
        <NoticeRow
          tone="warning"
          icon={Clock}
          message={t('doorLogs.waiting', { count: pendingCount })}
          onPress={openLogs}
        />
      )}
      {rejectedCount > 0 && (
        <NoticeRow
          tone="danger"
          icon={TriangleAlert}
          message={t('doorLogs.notCounted', { count: rejectedCount })}
          onPress={openLogs}
        />
      )}
    </>
  );
}
