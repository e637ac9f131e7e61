import { t } from '../../i18n';
import { type DoorLog, type RejectionReason, removeDoorLog, submitDoorLogs } from '../api/doorLogs';
import { buildingKeys, campaignKeys, doorLogKeys } from '../query/campaignKeys';
import type { Account } from '../runtime/Account';
import type { DoorLogEntry, LocalRejection, UndoEntry } from './entries';
import { buildOwnLog, type HistoryLog } from './history';

const STORED_REASONS: RejectionReason[] = ['exceeds_door_count', 'campaign_closed'];

/** Without the socket, no frame brings the totals that a sent entry changed. */
function refetchTotalsUnlessLive({ live, queryClient }: Account): void {
  if (!live.store.getState().isConnected) {
    queryClient.invalidateQueries({ queryKey: campaignKeys.all });
    queryClient.invalidateQueries({ queryKey: buildingKeys.ofTeams() });
  }
}

/** Sends one batch, and returns the rejected logs that the server did not store. */
export async function sendDoorLogs(
  account: Account,
  batch: DoorLogEntry[],
): Promise<LocalRejection[]> {
  const { http, queryClient } = account;
  const { results, buildings } = await submitDoorLogs(
    http,
    batch.map(entry => entry.log),
  );
  const rejections: LocalRejection[] = [];
  for (const entry of batch) {
    const result = results.find(({ id }) => id === entry.log.id);
    if (!result) {
      throw new Error(`response has no result for logId=${entry.log.id}`);
    }
    const reason = result.rejectionReason;
    if (reason && !STORED_REASONS.includes(reason)) {
      rejections.push({ ...entry, reason });
    } else {
      queryClient.setQueryData<HistoryLog[]>(doorLogKeys.ofBuilding(entry.log.buildingId), logs => [
        { ...buildOwnLog(entry, account.userId), ...result },
        ...(logs ?? []).filter(log => log.id !== result.id),
      ]);
    }
    if (reason) {
      account.runtime.overlays.showToast(
        t('doorLogs.rejectedToast', {
          address: entry.address,
          reason: t(`doorLogs.reasons.${reason}`),
        }),
        'danger',
      );
      queryClient.invalidateQueries({ queryKey: doorLogKeys.myRejected() });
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
}
