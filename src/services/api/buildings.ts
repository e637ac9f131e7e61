import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type Building = Schemas['BuildingRead'];
export type BuildingProgress = Schemas['BuildingProgress'];
export type BuildingStatus = Schemas['BuildingStatus'];
export type BuildingUpdate = Schemas['BuildingUpdate'];

export function listCampaignBuildings(http: HttpClient, campaignId: string): Promise<Building[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/buildings`);
}

export function listTeamBuildings(http: HttpClient, teamId: string): Promise<Building[]> {
  return fetchAllPages(http, `/teams/${teamId}/buildings`);
}

export async function updateBuilding(
  http: HttpClient,
  buildingId: string,
  body: BuildingUpdate,
): Promise<Building> {
  return (await http.patch(`/buildings/${buildingId}`, body)).data;
}
