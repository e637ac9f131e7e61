import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecountCard } from '../components/lead/RecountCard';
import { TeamLogRow } from '../components/lead/TeamLogRow';
import { RowGroupItem } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Column } from '../components/ui/Layout';
import { PagedList } from '../components/ui/PagedList';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { Skeleton } from '../components/ui/Skeleton';
import { useTeamRejectedLogs, useTeamSyncedLogs } from '../hooks/lead/useTeamLogs';
import { useTeam } from '../hooks/teams/useTeams';
import type { ScreenProps } from '../navigation/stack';

export function TeamLogsScreen({ route }: ScreenProps<'TeamLogs'>): ReactElement {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const name = useTeam(teamId).data?.name ?? t('teams.title');
  const rejectedLogs = useTeamRejectedLogs(teamId).data ?? [];
  const query = useTeamSyncedLogs(teamId);

  return (
    <Screen header={<Header title={t('lead.logsTitle', { name })} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton rowCount={8} />}>
        {logs => (
          <PagedList
            query={query}
            data={logs}
            keyExtractor={log => log.id}
            renderItem={({ item, index }) => (
              <RowGroupItem index={index} itemCount={logs.length}>
                <TeamLogRow log={item} />
              </RowGroupItem>
            )}
            ListHeaderComponent={
              <Column gap="md">
                {rejectedLogs.length > 0 && <SectionTitle title={t('lead.needsRecount')} />}
                {rejectedLogs.map(log => (
                  <RecountCard key={log.id} log={log} />
                ))}
                {logs.length > 0 && <SectionTitle title={t('lead.counted')} />}
              </Column>
            }
            ListEmptyComponent={
              rejectedLogs.length > 0 ? null : (
                <EmptyState
                  icon={ClipboardList}
                  title={t('lead.noLogsTitle')}
                  message={t('lead.noLogsMessage')}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
