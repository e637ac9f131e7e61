import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Campaign } from '../../services/api/campaigns';
import { describeMeeting } from '../campaigns/campaignText';
import { TeamAvatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

interface Props {
  campaign: Campaign;
  team: NonNullable<Campaign['myTeam']>;
}

export function MyTeamRow({ campaign, team }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const status =
    campaign.status === 'closed'
      ? t('profile.campaignClosed')
      : describeMeeting(team.meetAt, dateFormat);
  const leadLabel = team.isLead ? t('teams.lead') : undefined;
  return (
    <ListRow
      leading={<TeamAvatar id={team.id} name={team.name} />}
      title={team.name}
      subtitle={`${campaign.name}\n${status}`}
      extraLabel={leadLabel}
      trailing={leadLabel && <Chip label={leadLabel} />}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    />
  );
}
