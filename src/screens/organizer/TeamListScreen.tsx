import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { TeamAvatar } from '../../components/ui/Avatar';
import { ListRow } from '../../components/ui/ListRow';
import { useLocalSearch } from '../../hooks/organizer/useLocalSearch';
import { useTeams } from '../../hooks/teams/useTeams';
import type { ScreenProps } from '../../navigation/stack';
import type { Team } from '../../services/api/teams';

function compareLeaderlessFirst(a: Team, b: Team): number {
  return Number(a.leadCount > 0) - Number(b.leadCount > 0);
}

export function TeamListScreen({ navigation, route }: ScreenProps<'TeamList'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  const query = useTeams(campaignId);
  const teams = query.data && [...query.data].sort(compareLeaderlessFirst);
  return (
    <RecordListScreen
      kind="team"
      source={useLocalSearch({ ...query, data: teams }, 'name')}
      action={{
        label: t('records.team.new'),
        onPress: () => navigation.navigate('TeamForm', { campaignId }),
      }}
      emptyAction={{
        label: t('manageCampaign.split'),
        onPress: () => navigation.navigate('SplitTeams', { campaignId }),
      }}
      renderRow={team => (
        <ListRow
          leading={<TeamAvatar id={team.id} name={team.name} />}
          title={team.name}
          subtitle={t('records.team.memberCount', team)}
          chips={[team.leadCount === 0 && { label: t('records.team.noLead'), tone: 'warning' }]}
          onPress={() => navigation.navigate('TeamForm', { campaignId, id: team.id })}
        />
      )}
    />
  );
}
