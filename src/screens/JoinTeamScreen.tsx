import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoTeams } from '../components/teams/NoTeams';
import { TeamRow } from '../components/teams/TeamRow';
import { RowGroupItem } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { useCampaign } from '../hooks/campaigns/useCampaigns';
import { useTeams } from '../hooks/teams/useTeams';
import type { ScreenProps } from '../navigation/stack';

export function JoinTeamScreen({ navigation, route }: ScreenProps<'JoinTeam'>): ReactElement {
  const { t } = useTranslation();
  const campaign = useCampaign(route.params.campaignId).data;
  const query = useTeams(route.params.campaignId);
  return (
    <Screen header={<Header title={t('teams.joinATeam')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton rowCount={8} />}>
        {teams =>
          campaign && (
            <List
              data={teams}
              keyExtractor={team => team.id}
              renderItem={({ item, index }) => (
                <RowGroupItem index={index} itemCount={teams.length}>
                  <TeamRow
                    campaign={campaign}
                    team={item}
                    onOpen={teamId => navigation.replace('Team', { teamId })}
                  />
                </RowGroupItem>
              )}
              ListHeaderComponent={
                teams.length > 0 ? (
                  <Text color="textMuted">{t('teams.joinIntro', { name: campaign.name })}</Text>
                ) : null
              }
              ListEmptyComponent={NoTeams}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
