import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { useTeamRejectedLogs } from '../../hooks/lead/useTeamLogs';
import { useTeamAccess } from '../../hooks/teams/useTeamAccess';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { Team } from '../../services/api/teams';
import { ButtonRow } from '../ui/ButtonRow';
import { NoticeRow } from '../ui/NoticeRow';

function RecountNotice({ teamId }: { teamId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTeamRejectedLogs(teamId);
  useRefetchOnFocus(query);

  const recountCount = query.data?.length;
  return recountCount ? (
    <NoticeRow
      tone="danger"
      icon={TriangleAlert}
      message={t('organizer.recounts', { count: recountCount })}
      onPress={() => navigation.navigate('TeamLogs', { teamId })}
    />
  ) : null;
}

export function LeadLinks({ team }: { team: Team }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: teamId, campaignId } = team;
  const { canLead } = useTeamAccess(useCampaign(campaignId).data, teamId);
  const links = [
    {
      label: t('walk.logs'),
      icon: ClipboardList,
      onPress: () => navigation.navigate('TeamLogs', { teamId }),
    },
    {
      label: t('results.title'),
      icon: ChartColumn,
      onPress: () => navigation.navigate('Results', { campaignId, teamId }),
    },
    {
      label: t('announce.title'),
      icon: Megaphone,
      onPress: () => navigation.navigate('Announce', { campaignId, teamId }),
    },
  ];
  return canLead ? (
    <>
      <ButtonRow buttons={links.map(link => ({ ...link, variant: 'tinted', size: 'compact' }))} />
      <RecountNotice teamId={teamId} />
    </>
  ) : null;
}
