import { useTranslation } from 'react-i18next';
import type { Choice } from '../../store/Overlays';
import { useTeams } from '../teams/useTeams';

export function useTeamChoices(campaignId: string): Choice<string>[] {
  const { t } = useTranslation();
  const teams = useTeams(campaignId).data ?? [];
  return teams.map(team => ({
    value: team.id,
    label: team.name,
    description: t('records.team.memberCount', team),
  }));
}
