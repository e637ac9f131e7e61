import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { TeamAvatar } from '../../components/ui/Avatar';
import { ListRow } from '../../components/ui/ListRow';
import { useLocalSearch } from '../../hooks/organizer/useLocalSearch';
import { useTeams } from '../../hooks/teams/useTeams';
import type { ScreenProps } from '../../navigation/stack';

export function TeamListScreen({ navigation, route }: ScreenProps<'TeamList'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  return (
    <RecordListScreen
      kind="team"
      source={useLocalSearch(useTeams(campaignId), 'name')}
      action={{
        label: t('records.team.new'),
        onPress: () => navigation.navigate('TeamForm', { campaignId }),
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
