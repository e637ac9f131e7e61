import { fetchAllPages, type HttpClient, type ListOptions } from './client';
import type { Schemas } from './types';

export type Building = Schemas['BuildingRead'];
export type BuildingChanges = Schemas['BuildingChanges'];
export type BuildingProgress = Schemas['BuildingProgress'];
export type BuildingStatus = Schemas['BuildingStatus'];
export type BuildingUpdate = Schemas['BuildingUpdate'];

export function listCampaignBuildings(
  http: HttpClient,
  campaignId: string,
  options?: ListOptions<Building>,
): Promise<Building[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/buildings`, {}, options);
}

export async function getBuildingChanges(
  http: HttpClient,
  campaignId: string,
  maxAgeSeconds: number,
  signal: AbortSignal,
): Promise<BuildingChanges> {
  const path = `/campaigns/${campaignId}/building-changes`;
  return (await http.get(path, { params: { maxAgeSeconds }, signal })).data;
}

export function listStreetBuildings(
  http: HttpClient,
  campaignId: string,
  streetId: string,
): Promise<Building[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/buildings`, { streetId });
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
