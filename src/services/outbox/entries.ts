import type { NewDoorLog, RejectionReason } from '../api/doorLogs';

export interface DoorLogEntry {
  kind: 'doorLog';
  log: NewDoorLog;
  campaignId: string;
  address: string;
}

export interface UndoEntry {
  kind: 'undo';
  logId: string;
  buildingId: string;
}

export interface LikeEntry {
  kind: 'like';
  postId: string;
  isLiked: boolean;
}

export type OutboxEntry = DoorLogEntry | UndoEntry | LikeEntry;

/** A rejected log that the server does not store, so only this phone can show it. */
export interface LocalRejection extends DoorLogEntry {
  reason: RejectionReason;
}

export interface OutboxState {
  entries: OutboxEntry[];
  rejections: LocalRejection[];
}

export function getUndoneLogIds(entries: OutboxEntry[]): Set<string> {
  return new Set(entries.filter(entry => entry.kind === 'undo').map(entry => entry.logId));
}

/** Lists the unsent logs that their author has not undone. */
export function getPendingLogs(entries: OutboxEntry[]): DoorLogEntry[] {
  const undoneLogIds = getUndoneLogIds(entries);
  return entries
    .filter(entry => entry.kind === 'doorLog')
    .filter(entry => !undoneLogIds.has(entry.log.id));
}

/** Sums doors by building id and by campaign id. */
export function sumDoors(entries: DoorLogEntry[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const { log, campaignId } of entries) {
    for (const id of [log.buildingId, campaignId]) {
      sums.set(id, (sums.get(id) ?? 0) + log.knocked);
    }
  }
  return sums;
}

/** Returns the last unsent choice for a post, or undefined when there is none. */
export function getPendingLike(entries: OutboxEntry[], postId: string): boolean | undefined {
  return entries
    .filter(entry => entry.kind === 'like')
    .filter(entry => entry.postId === postId)
    .pop()?.isLiked;
}

/**
 * Appends `entry`. An undo instead goes directly after its log, or first if that log was sent, so
 * that the undone doors cannot make the server reject a later log as an over-count.
 */
export function insertEntry(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const index =
    entry.kind === 'undo'
      ? entries.findIndex(other => other.kind === 'doorLog' && other.log.id === entry.logId) + 1
      : entries.length;
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}
