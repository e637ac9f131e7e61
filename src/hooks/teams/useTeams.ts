import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { type Campaign, createSignup } from '../../services/api/campaigns';
import {
  getTeam,
  joinTeam,
  leaveTeam,
  listTeamMembers,
  listTeams,
  type Team,
  type TeamMember,
} from '../../services/api/teams';
import { campaignKeys, teamKeys } from '../../services/query/campaignKeys';
import { useCampaignMutation } from '../campaigns/useCampaignMutation';

export function useTeams(campaignId: string): UseQueryResult<Team[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: campaignKeys.teams(campaignId),
    queryFn: () => listTeams(http, campaignId),
  });
}

export function useTeam(teamId: string): UseQueryResult<Team> {
  const { http } = useAccount();
  return useQuery({ queryKey: teamKeys.detail(teamId), queryFn: () => getTeam(http, teamId) });
}

export function useTeamMembers(teamId: string): UseQueryResult<TeamMember[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: teamKeys.members(teamId),
    queryFn: () => listTeamMembers(http, teamId),
  });
}

/** Takes the team's id. It signs the user up to the campaign first, if they are not. */
export function useJoinTeam(campaign: Campaign): UseMutationResult<void, Error, string> {
  return useCampaignMutation(campaign.id, async (http, teamId: string) => {
    if (!campaign.isSignedUp) {
      await createSignup(http, campaign.id);
    }
    await joinTeam(http, teamId);
  });
}

export function useLeaveTeam(team: Team, onLeft: () => void): UseMutationResult<void, Error, void> {
  return useCampaignMutation(team.campaignId, async http => {
    await leaveTeam(http, team.id);
    onLeft();
  });
}
