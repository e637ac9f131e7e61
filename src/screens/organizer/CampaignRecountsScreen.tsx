import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecountCard } from '../../components/lead/RecountCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { CardGap, List } from '../../components/ui/List';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useCampaignRejectedLogs } from '../../hooks/lead/useTeamLogs';
import type { ScreenProps } from '../../navigation/stack';

export function CampaignRecountsScreen({ route }: ScreenProps<'CampaignRecounts'>): ReactElement {
  const { t } = useTranslation();
  const query = useCampaignRejectedLogs(route.params.campaignId);
  return (
    <Screen header={<Header title={t('lead.recountsTitle')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[300, 300]} />}>
        {logs => (
          <List
            data={logs}
            keyExtractor={log => log.id}
            renderItem={({ item }) => <RecountCard key={item.id} log={item} />}
            ItemSeparatorComponent={CardGap}
            ListEmptyComponent={
              <EmptyState
                icon={CircleCheck}
                title={t('lead.noRecountsTitle')}
                message={t('lead.noRecountsMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
