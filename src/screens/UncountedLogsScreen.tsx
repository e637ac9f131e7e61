import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryRow } from '../components/doorLogs/HistoryRow';
import { RowGroupItem } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { Text } from '../components/ui/Text';
import { Screen } from '../components/ui/Screen';
import { useUncountedLogs } from '../hooks/doorLogs/useLogHistory';

export function UncountedLogsScreen(): ReactElement {
  const { t } = useTranslation();
  const logs = useUncountedLogs();
  return (
    <Screen
      header={<Header title={t('doorLogs.uncountedTitle')} />}
      offlineDetail={t('doorLogs.offlineDetail')}
    >
      {logs.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          title={t('doorLogs.allCountedTitle')}
          message={t('doorLogs.allCountedMessage')}
        />
      ) : (
        <List
          data={logs}
          keyExtractor={log => log.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} itemCount={logs.length}>
              <HistoryRow log={item} showsAddress />
            </RowGroupItem>
          )}
          ListHeaderComponent={
            <Text variant="meta" color="textMuted">
              {t('doorLogs.uncountedHint')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
