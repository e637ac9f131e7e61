import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  type Building,
  listStreetBuildings,
  listTeamBuildings,
} from '../../services/api/buildings';
import { fetchCampaignBuildings } from '../../services/query/campaignBuildings';
import { buildingKeys } from '../../services/query/campaignKeys';

/** Live frames keep these lists current, so each screen that mounts need not refetch them. */
const STALE_TIME_MS = 60_000;

export function useCampaignBuildings(
  campaignId: string,
  isEnabled = true,
): UseQueryResult<Building[]> {
  const account = useAccount();
  return useQuery({
    queryKey: buildingKeys.ofCampaign(campaignId),
    queryFn: ({ signal }) => fetchCampaignBuildings(account, campaignId, signal),
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
  });
}

/**
 * The buildings that a map can show until useCampaignBuildings has data. Pages are in id order, so
 * the first one covers the whole area.
 */
export function useFirstBuildingPage(campaignId: string): Building[] | undefined {
  return useQuery<Building[]>({ queryKey: buildingKeys.firstPage(campaignId), queryFn: skipToken })
    .data;
}

/** Returns a list that includes the street's buildings, without waiting for the whole campaign's. */
export function useBuildingsOfStreet(
  campaignId: string,
  streetId: string,
): UseQueryResult<Building[]> {
  const { http, progress } = useAccount();
  const campaignQuery = useCampaignBuildings(campaignId);
  const streetQuery = useQuery({
    queryKey: buildingKeys.ofStreet(campaignId, streetId),
    queryFn: async () =>
      (await listStreetBuildings(http, campaignId, streetId)).map(progress.applyLatest),
    enabled: !campaignQuery.data,
    meta: { persist: 'never' },
  });
  return streetQuery.data && !campaignQuery.data ? streetQuery : campaignQuery;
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
