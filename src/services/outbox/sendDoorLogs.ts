import { t } from '../../i18n';
import {
  type DoorLog,
  type DoorLogResult,
  type RejectionReason,
  removeDoorLog,
  submitDoorLogs,
} from '../api/doorLogs';
import { buildingKeys, campaignKeys, doorLogKeys } from '../query/campaignKeys';
import type { Account } from '../runtime/Account';
import { type DoorLogEntry, getUndoneLogIds, type LocalRejection, type UndoEntry } from './entries';
import { buildOwnLog, type HistoryLog } from './history';

const STORED_REASONS: RejectionReason[] = ['exceeds_door_count', 'campaign_closed'];

/** Without the socket, no frame brings the totals that a sent entry changed. */
function refetchTotalsUnlessLive({ live, queryClient }: Account): void {
  if (!live.store.getState().isConnected) {
    queryClient.invalidateQueries({ queryKey: campaignKeys.all });
    queryClient.invalidateQueries({ queryKey: buildingKeys.ofTeams() });
  }
}

function storeInHistory(
  { queryClient, userId }: Account,
  entry: DoorLogEntry,
  result: DoorLogResult,
): void {
  queryClient.setQueryData<HistoryLog[]>(doorLogKeys.ofBuilding(entry.log.buildingId), logs => [
    { ...buildOwnLog(entry, userId), ...result },
    ...(logs ?? []).filter(log => log.id !== result.id),
  ]);
}

function reportRejection(account: Account, { address, reason }: LocalRejection): void {
  // The response can arrive after a sign-out.
  if (account.isSignedIn()) {
    account.runtime.overlays.showToast(
      t('doorLogs.rejectedToast', { address, reason: t(`doorLogs.reasons.${reason}`) }),
      'danger',
    );
    account.queryClient.invalidateQueries({ queryKey: doorLogKeys.myRejected() });
  }
}

/**
 * Sends one batch, and returns the rejected logs that the server did not store. The rejection of a
 * log that its author has undone is ignored.
 */
export async function sendDoorLogs(
  account: Account,
  batch: DoorLogEntry[],
): Promise<LocalRejection[]> {
  const { results, buildings } = await submitDoorLogs(
    account.http,
    batch.map(entry => entry.log),
  );
  const undoneLogIds = getUndoneLogIds(account.outbox.store.getState().entries);
  const rejections: LocalRejection[] = [];
  for (const entry of batch) {
    const result = results.find(({ id }) => id === entry.log.id);
    if (!result) {
      throw new Error(`response has no result for logId=${entry.log.id}`);
    }
    const reason = result.rejectionReason;
    if (!reason) {
      storeInHistory(account, entry, result);
    } else if (!undoneLogIds.has(result.id)) {
      if (STORED_REASONS.includes(reason)) {
        storeInHistory(account, entry, result);
      } else {
        rejections.push({ ...entry, reason });
      }
      reportRejection(account, { ...entry, reason });
    }
  }
  account.progress.applyBuildings(buildings);
  refetchTotalsUnlessLive(account);
  // Stored before the entries leave the outbox, so an offline restart still shows these doors.
  await account.persister.flushChanges();
  return rejections;
}

export async function sendUndo(account: Account, { logId, buildingId }: UndoEntry): Promise<void> {
  await removeDoorLog(account.http, logId);
  for (const queryKey of [doorLogKeys.ofBuilding(buildingId), doorLogKeys.myRejected()]) {
    account.queryClient.setQueryData<DoorLog[]>(queryKey, logs =>
      logs?.filter(log => log.id !== logId),
    );
    account.queryClient.invalidateQueries({ queryKey });
  }
  refetchTotalsUnlessLive(account);
  await account.persister.flushChanges();
}
