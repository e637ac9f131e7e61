import type { Campaign } from '../../services/api/campaigns';
import { useIsOrganizer } from '../profile/useProfile';

export interface TeamAccess {
  isMember: boolean;
  /** May log the team's buildings and set their access status. */
  canCanvass: boolean;
  /** May mark buildings and correct logs. */
  canLead: boolean;
}

export function useTeamAccess(campaign: Campaign | undefined, teamId: string | null): TeamAccess {
  const isOrganizer = useIsOrganizer();
  const membership = campaign?.myTeam?.id === teamId ? campaign.myTeam : null;
  return {
    isMember: membership !== null,
    canCanvass: isOrganizer || membership !== null,
    canLead: isOrganizer || Boolean(membership?.isLead),
  };
}
