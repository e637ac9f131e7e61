import type { QueryClient } from '@tanstack/react-query';

export const campaignKeys = {
  all: ['campaigns'] as const,
  lists: ['campaigns', 'list'] as const,
  list: (status?: string) => [...campaignKeys.lists, status ?? 'all'] as const,
  /** Also the prefix of every other query about the campaign. */
  detail: (campaignId: string) => ['campaigns', campaignId] as const,
  streets: (campaignId: string) => [...campaignKeys.detail(campaignId), 'streets'] as const,
  materials: (campaignId: string) => [...campaignKeys.detail(campaignId), 'materials'] as const,
  teams: (campaignId: string) => [...campaignKeys.detail(campaignId), 'teams'] as const,
};

export const teamKeys = {
  all: ['teams'] as const,
  detail: (teamId: string) => [...teamKeys.all, teamId] as const,
  members: (teamId: string) => [...teamKeys.detail(teamId), 'members'] as const,
};

export const buildingKeys = {
  /** Every query under this prefix holds a Building[] that live frames update. */
  lists: ['buildings', 'list'] as const,
  ofCampaigns: () => [...buildingKeys.lists, 'campaign'] as const,
  ofCampaign: (campaignId: string) => [...buildingKeys.ofCampaigns(), campaignId] as const,
  firstPage: (campaignId: string) => [...buildingKeys.ofCampaign(campaignId), 'firstPage'] as const,
  ofStreet: (campaignId: string, streetId: string) =>
    [...buildingKeys.ofCampaign(campaignId), 'street', streetId] as const,
  ofTeams: () => [...buildingKeys.lists, 'team'] as const,
  ofTeam: (teamId: string | undefined) => [...buildingKeys.ofTeams(), teamId] as const,
};

export const doorLogKeys = {
  all: ['doorLogs'] as const,
  ofBuilding: (buildingId: string) => [...doorLogKeys.all, 'building', buildingId] as const,
  ofTeam: (teamId: string, syncState: string) =>
    [...doorLogKeys.all, 'team', teamId, syncState] as const,
  rejectedInCampaign: (campaignId: string) => [...doorLogKeys.all, 'campaign', campaignId] as const,
  myRejected: () => [...doorLogKeys.all, 'myRejected'] as const,
};

/** Refetches everything that a structural change of the campaign can affect. */
export async function invalidateCampaign(
  queryClient: QueryClient,
  campaignId: string,
): Promise<void> {
  const queryKeys = [
    campaignKeys.lists,
    campaignKeys.detail(campaignId),
    buildingKeys.ofCampaign(campaignId),
    buildingKeys.ofTeams(),
    teamKeys.all,
    doorLogKeys.all,
  ];
  await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}
