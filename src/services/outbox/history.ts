import type { DoorLog } from '../api/doorLogs';
import { type DoorLogEntry, getPendingLogs, type OutboxState } from './entries';

/** A log as a list shows it, whether the server or only this phone has it. */
export type HistoryLog = Omit<DoorLog, 'buildingDoorCount' | 'buildingDoorsKnocked'>;

export function buildOwnLog(
  { log, campaignId, address }: DoorLogEntry,
  userId: string,
): HistoryLog {
  return {
    ...log,
    campaignId,
    address,
    userId,
    authorName: null,
    correctedById: null,
    correctedByName: null,
    syncState: 'pending',
    rejectionReason: null,
  };
}

/** Merges the outbox with the server's logs, newest first. The server's copy of a log wins. */
export function mergeHistory(
  serverLogs: HistoryLog[],
  { entries, rejections }: OutboxState,
  userId: string,
): HistoryLog[] {
  const logs: HistoryLog[] = [
    ...getPendingLogs(entries).map(entry => buildOwnLog(entry, userId)),
    ...rejections.map(rejection => ({
      ...buildOwnLog(rejection, userId),
      syncState: 'rejected' as const,
      rejectionReason: rejection.reason,
    })),
    ...serverLogs,
  ];
  return [...new Map(logs.map(log => [log.id, log])).values()].sort(
    (a, b) => Date.parse(b.loggedAt) - Date.parse(a.loggedAt),
  );
}
