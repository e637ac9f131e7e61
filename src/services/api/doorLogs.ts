import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type DoorLog = Schemas['DoorLogRead'];
export type NewDoorLog = Required<Schemas['DoorLogCreate']>;
export type DoorCounts = Required<Schemas['DoorLogUpdate']>;
export type DoorLogResult = Schemas['DoorLogResult'];
export type DoorLogBatchResult = Schemas['DoorLogBatchResult'];
export type RejectionReason = Schemas['RejectionReason'];

export async function submitDoorLogs(
  http: HttpClient,
  logs: NewDoorLog[],
): Promise<DoorLogBatchResult> {
  return (await http.post('/door-logs', { logs })).data;
}

export async function removeDoorLog(http: HttpClient, logId: string): Promise<void> {
  await http.delete(`/door-logs/${logId}`);
}

export function listBuildingLogs(http: HttpClient, buildingId: string): Promise<DoorLog[]> {
  return fetchAllPages(http, `/buildings/${buildingId}/door-logs`);
}

export function listMyRejectedLogs(http: HttpClient): Promise<DoorLog[]> {
  return fetchAllPages(http, '/me/door-logs', { syncState: 'rejected' });
}
