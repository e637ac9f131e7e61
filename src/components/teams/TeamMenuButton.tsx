import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { useTeamAccess } from '../../hooks/teams/useTeamAccess';
import { useLeaveTeam } from '../../hooks/teams/useTeams';
import { useActionMenu } from '../../hooks/useChoiceSheet';
import type { Team } from '../../services/api/teams';
import { IconButton } from '../ui/IconButton';

export function TeamMenuButton({ team }: { team: Team }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const showMenu = useActionMenu();
  const leaveTeam = useLeaveTeam(team, navigation.goBack);
  const { isMember } = useTeamAccess(useCampaign(team.campaignId).data, team.id);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await overlays.askConfirmation({
      title: t('teams.leaveTitle', { name: team.name }),
      message: t('teams.leaveMessage'),
      confirmLabel: t('teams.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveTeam.mutate();
    }
  }

  const leaveAction = {
    label: t('teams.leave'),
    icon: LogOut,
    isDestructive: true,
    onPress: confirmLeaving,
  };
  return isMember ? (
    <IconButton
      label={t('common.moreOptions')}
      icon={Ellipsis}
      onPress={() => showMenu(team.name, [leaveAction])}
    />
  ) : null;
}
