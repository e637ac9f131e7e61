import { fetchAllPages, fetchPage, type HttpClient } from './client';
import type { DoorCounts, DoorLog } from './doorLogs';
import type { Page, Schemas } from './types';

export function listTeamSyncedLogs(
  http: HttpClient,
  teamId: string,
  cursor: string | null,
): Promise<Page<DoorLog>> {
  return fetchPage(http, `/teams/${teamId}/door-logs`, { syncState: 'synced', cursor });
}

export function listTeamRejectedLogs(http: HttpClient, teamId: string): Promise<DoorLog[]> {
  return fetchAllPages(http, `/teams/${teamId}/door-logs`, { syncState: 'rejected' });
}

export function listCampaignRejectedLogs(http: HttpClient, campaignId: string): Promise<DoorLog[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/door-logs`, { syncState: 'rejected' });
}

export async function correctDoorLog(
  http: HttpClient,
  logId: string,
  counts: DoorCounts,
): Promise<void> {
  await http.patch(`/door-logs/${logId}`, counts);
}

export async function resubmitDoorLog(
  http: HttpClient,
  logId: string,
  body: Schemas['Resubmission'],
): Promise<void> {
  await http.post(`/door-logs/${logId}/resubmission`, body);
}

export async function resubmitClosedLogs(
  http: HttpClient,
  campaignId: string,
): Promise<Schemas['ResubmissionSummary']> {
  return (await http.post(`/campaigns/${campaignId}/door-log-resubmissions`)).data;
}
