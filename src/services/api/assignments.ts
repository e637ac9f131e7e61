import type { HttpClient } from './client';
import type { Schemas } from './types';

export type Volunteer = Schemas['VolunteerRead'];

export async function assignTeamMember(
  http: HttpClient,
  teamId: string,
  userId: string,
): Promise<void> {
  await http.post(`/teams/${teamId}/members`, { userId });
}

export async function setTeamLead(
  http: HttpClient,
  teamId: string,
  userId: string,
  isLead: boolean,
): Promise<void> {
  await http.patch(`/teams/${teamId}/members/${userId}`, { isLead });
}

export async function removeTeamMember(
  http: HttpClient,
  teamId: string,
  userId: string,
): Promise<void> {
  await http.delete(`/teams/${teamId}/members/${userId}`);
}

export async function assignBuildings(
  http: HttpClient,
  campaignId: string,
  body: Schemas['BuildingAssignment'],
): Promise<void> {
  await http.post(`/campaigns/${campaignId}/building-assignments`, body);
}
