import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { Avatar } from '../../components/ui/Avatar';
import { ListRow } from '../../components/ui/ListRow';
import { Segments } from '../../components/ui/Segments';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import { useVolunteerMenu } from '../../hooks/organizer/useVolunteerMenu';
import type { ScreenProps } from '../../navigation/stack';
import type { Volunteer } from '../../services/api/assignments';

export function VolunteersScreen({ navigation, route }: ScreenProps<'Volunteers'>): ReactElement {
  const { campaignId, teamId, unassigned } = route.params;
  const { t } = useTranslation();
  const showVolunteerMenu = useVolunteerMenu(campaignId);
  return (
    <RecordListScreen
      kind="volunteer"
      source={useRecordSearch<Volunteer>(`/campaigns/${campaignId}/volunteers`, {
        teamId,
        unassigned,
      })}
      filters={
        !teamId && (
          <Segments
            value={unassigned ? 'unassigned' : 'all'}
            onChange={value => navigation.setParams({ unassigned: value === 'unassigned' })}
            options={[
              { value: 'all', label: t('records.volunteer.all') },
              { value: 'unassigned', label: t('records.volunteer.unassigned') },
            ]}
          />
        )
      }
      renderRow={volunteer => (
        <ListRow
          leading={<Avatar id={volunteer.id} name={volunteer.displayName} />}
          title={volunteer.displayName || volunteer.email}
          subtitle={volunteer.teamName ?? t('records.volunteer.unassigned')}
          chips={[volunteer.isLead && { label: t('teams.lead') }]}
          onPress={() => showVolunteerMenu(volunteer)}
        />
      )}
    />
  );
}
