import { createStore } from 'zustand';
import type { KeyValueStorage, Unsubscribe } from '../../device/DeviceServices';
import { BackoffTimer } from '../../utils/backoff';
import { TaskQueue } from '../../utils/TaskQueue';
import { insertEntry, type LocalRejection, type OutboxEntry, type OutboxState } from './entries';
import { parseOutbox, serializeOutbox } from './outboxFormat';

export interface SendResult {
  /** How many leading entries got a final answer. */
  settledCount: number;
  rejections: LocalRejection[];
}

/** Sends the leading entries in one request. Rejects if they must be sent again. */
export type EntrySender = (entries: OutboxEntry[]) => Promise<SendResult>;

/** A durable queue. An entry leaves it only after the server has answered for it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], rejections: [] }));
  private readonly retryTimer = new BackoffTimer();
  private readonly writeTasks = new TaskQueue();
  private activeFlush: Promise<void> | null = null;
  private isStarted = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
    private readonly sendEntries: EntrySender,
  ) {}

  async restoreEntries(): Promise<void> {
    const text = await this.storage.getItem(this.storageKey);
    if (text !== null) {
      this.store.setState(parseOutbox(text));
    }
  }

  start(): Unsubscribe {
    this.isStarted = true;
    this.requestFlush();
    return () => {
      this.isStarted = false;
      this.retryTimer.reset();
    };
  }

  /** Resolves once the entry is in storage. If the write fails, the entry is not queued. */
  async addEntry(entry: OutboxEntry): Promise<void> {
    await this.commitState(state => ({ ...state, entries: insertEntry(state.entries, entry) }));
    this.requestFlush();
  }

  dismissRejection(logId: string): Promise<void> {
    return this.commitState(state => ({
      ...state,
      rejections: state.rejections.filter(rejection => rejection.log.id !== logId),
    }));
  }

  /** Resolves when the queue is empty, and rejects when an entry could not be sent. */
  async flushEntries(): Promise<void> {
    // An entry can be added just as the active flush ends, hence the loop.
    while (this.isStarted && this.store.getState().entries.length > 0) {
      this.activeFlush ??= this.sendLeadingEntries().finally(() => (this.activeFlush = null));
      await this.activeFlush;
    }
  }

  /** Sends in the background. A failure has already scheduled its retry. */
  requestFlush(): void {
    this.flushEntries().catch(() => {});
  }

  private async sendLeadingEntries(): Promise<void> {
    try {
      const { entries } = this.store.getState();
      const { settledCount, rejections } = await this.sendEntries(entries);
      const settledEntries = new Set(entries.slice(0, settledCount));
      // After a sign-out, a newer Outbox may own the storage key. It will resend harmlessly.
      if (this.isStarted) {
        await this.commitState(state => ({
          entries: state.entries.filter(entry => !settledEntries.has(entry)),
          rejections: [...state.rejections, ...rejections],
        }));
      }
      this.retryTimer.reset();
    } catch (error) {
      if (this.isStarted) {
        this.retryTimer.scheduleRetry(() => this.requestFlush());
      }
      throw error;
    }
  }

  /** Writes run one at a time, and the store changes only after its write succeeded. */
  private commitState(update: (state: OutboxState) => OutboxState): Promise<void> {
    return this.writeTasks.runTask(async () => {
      const nextState = update(this.store.getState());
      await this.storage.setItem(this.storageKey, serializeOutbox(nextState));
      this.store.setState(nextState);
    });
  }
}
