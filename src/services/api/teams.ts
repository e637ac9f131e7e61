import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type Team = Schemas['TeamRead'];
export type TeamMember = Schemas['TeamMemberRead'];

export function listTeams(http: HttpClient, campaignId: string): Promise<Team[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/teams`);
}

export async function getTeam(http: HttpClient, teamId: string): Promise<Team> {
  return (await http.get(`/teams/${teamId}`)).data;
}

export function listTeamMembers(http: HttpClient, teamId: string): Promise<TeamMember[]> {
  return fetchAllPages(http, `/teams/${teamId}/members`);
}

export async function joinTeam(http: HttpClient, teamId: string): Promise<void> {
  await http.put(`/teams/${teamId}/membership`);
}

export async function leaveTeam(http: HttpClient, teamId: string): Promise<void> {
  await http.delete(`/teams/${teamId}/membership`);
}
