import { ApiError, hasErrorCode } from '../api/errors';
import type { Account } from '../runtime/Account';
import { type DoorLogEntry, getPendingLike, type OutboxEntry } from './entries';
import type { SendResult } from './Outbox';
import { sendDoorLogs, sendUndo } from './sendDoorLogs';
import { sendLike } from './sendLike';

const MAX_BATCH_SIZE = 100;
const RETRYABLE_STATUSES = [401, 408, 429];

function takeLeadingLogs(entries: OutboxEntry[]): DoorLogEntry[] {
  const batch: DoorLogEntry[] = [];
  for (const entry of entries.slice(0, MAX_BATCH_SIZE)) {
    if (entry.kind !== 'doorLog') {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

async function sendBatch(account: Account, batch: DoorLogEntry[]): Promise<SendResult> {
  try {
    return { settledCount: batch.length, rejections: await sendDoorLogs(account, batch) };
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_fields')) {
      throw error;
    }
    // A log that the server cannot parse would block the queue, so it is isolated and rejected.
    return batch.length > 1
      ? sendBatch(account, batch.slice(0, 1))
      : {
          settledCount: 1,
          rejections: batch.map(entry => ({ ...entry, reason: 'invalid_counts' })),
        };
  }
}

export async function sendEntries(account: Account, entries: OutboxEntry[]): Promise<SendResult> {
  const [entry] = entries;
  if (!entry || entry.kind === 'doorLog') {
    return sendBatch(account, takeLeadingLogs(entries));
  }
  if (entry.kind === 'like' && getPendingLike(entries.slice(1), entry.postId) !== undefined) {
    // A later tap on the same post supersedes this one.
    return { settledCount: 1, rejections: [] };
  }
  try {
    await (entry.kind === 'undo' ? sendUndo(account, entry) : sendLike(account, entry));
  } catch (error) {
    if (!(error instanceof ApiError) || RETRYABLE_STATUSES.includes(error.status)) {
      throw error;
    }
    // A refusal is final and must not block later entries. A deleted target needs no message.
    if (error.status !== 404) {
      account.runtime.overlays.showError(error);
    }
  }
  return { settledCount: 1, rejections: [] };
}
