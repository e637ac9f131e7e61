import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  type Building,
  listCampaignBuildings,
  listTeamBuildings,
} from '../../services/api/buildings';
import { buildingKeys } from '../../services/query/campaignKeys';

/** Live frames keep these lists current, so each screen that mounts need not refetch them. */
const STALE_TIME_MS = 60_000;

export function useCampaignBuildings(
  campaignId: string,
  isEnabled = true,
): UseQueryResult<Building[]> {
  const { http, progress } = useAccount();
  return useQuery({
    queryKey: buildingKeys.ofCampaign(campaignId),
    queryFn: async () => (await listCampaignBuildings(http, campaignId)).map(progress.applyLatest),
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
    meta: { persist: 'onFetch' },
  });
}

/** Lists the team's buildings in walk order. */
export function useTeamBuildings(teamId: string | undefined): UseQueryResult<Building[]> {
  const { http, progress } = useAccount();
  return useQuery({
    queryKey: buildingKeys.ofTeam(teamId),
    queryFn: teamId
      ? async () => (await listTeamBuildings(http, teamId)).map(progress.applyLatest)
      : skipToken,
    staleTime: STALE_TIME_MS,
  });
}
