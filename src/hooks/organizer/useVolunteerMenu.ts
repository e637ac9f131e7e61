import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Star from 'lucide-react-native/icons/star';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import {
  assignTeamMember,
  removeTeamMember,
  setTeamLead,
  type Volunteer,
} from '../../services/api/assignments';
import { useActionMenu, useChoiceSheet } from '../useChoiceSheet';
import { useServerCommand } from '../useServerCommand';
import { useTeamChoices } from './useTeamChoices';

/** Returns a function that offers what an organizer can do with a volunteer of the campaign. */
export function useVolunteerMenu(campaignId: string): (volunteer: Volunteer) => void {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const askChoice = useChoiceSheet();
  const showMenu = useActionMenu();
  const teamChoices = useTeamChoices(campaignId);
  const { runCommand } = useServerCommand();

  async function chooseTeam({ id, teamId }: Volunteer): Promise<void> {
    const otherTeams = teamChoices.filter(choice => choice.value !== teamId);
    if (otherTeams.length === 0) {
      overlays.showToast(t('records.volunteer.noTeams'), 'warning');
      return;
    }
    const chosenTeamId = await askChoice(t('records.volunteer.assign'), otherTeams);
    if (chosenTeamId) {
      runCommand({ sendRequest: http => assignTeamMember(http, chosenTeamId, id) });
    }
  }

  return volunteer => {
    const { id, teamId, isLead } = volunteer;
    if (!teamId) {
      chooseTeam(volunteer);
      return;
    }
    showMenu(volunteer.displayName || volunteer.email, [
      {
        label: isLead ? t('records.volunteer.dismiss') : t('records.volunteer.appoint'),
        icon: Star,
        onPress: () => runCommand({ sendRequest: http => setTeamLead(http, teamId, id, !isLead) }),
      },
      {
        label: t('records.volunteer.move'),
        icon: ArrowRightLeft,
        onPress: () => chooseTeam(volunteer),
      },
      {
        label: t('records.volunteer.remove'),
        icon: UserMinus,
        isDestructive: true,
        onPress: () => runCommand({ sendRequest: http => removeTeamMember(http, teamId, id) }),
      },
    ]);
  };
}
