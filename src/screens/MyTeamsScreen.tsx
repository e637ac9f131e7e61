import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyTeamRow } from '../components/profile/MyTeamRow';
import { RowGroup } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Skeleton } from '../components/ui/Skeleton';
import { useCampaigns } from '../hooks/campaigns/useCampaigns';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { ScreenProps } from '../navigation/stack';

export function MyTeamsScreen({ navigation }: ScreenProps<'MyTeams'>): ReactElement {
  const { t } = useTranslation();
  const query = useCampaigns();
  const refreshControl = usePullToRefresh();
  return (
    <Screen header={<Header title={t('profile.myTeams')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton rowCount={3} />}>
        {campaigns => (
          <ScrollBody refreshControl={refreshControl}>
            {campaigns.some(campaign => campaign.myTeam) ? (
              <RowGroup>
                {campaigns.map(
                  campaign =>
                    campaign.myTeam && (
                      <MyTeamRow key={campaign.id} campaign={campaign} team={campaign.myTeam} />
                    ),
                )}
              </RowGroup>
            ) : (
              <EmptyState
                icon={Users}
                title={t('profile.noTeamsTitle')}
                message={t('profile.noTeamsMessage')}
                action={{
                  label: t('profile.seeCampaigns'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'DoorToDoor' }),
                }}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
