import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage, Unsubscribe } from '../../device/DeviceServices';
import { TaskQueue } from '../../utils/TaskQueue';
import { hasErrorCode } from '../api/errors';
import { isChunkKey, listChunkKeys, parseStoredQuery, serializeQuery } from './storedQuery';

const WRITE_DELAY_MS = 2000;
export const MAX_ENTRY_COUNT = 400;

interface StoredList<Item> {
  items: Item[];
  updatedAt: number;
}

/**
 * Stores each query under its own key, so that one change rewrites one entry. Entries never
 * expire. The cache can be fetched again, so a storage failure is logged and otherwise ignored.
 */
export class QueryPersister {
  private readonly changedQueries = new Set<Query>();
  /** Android runs concurrent storage calls in any order. */
  private readonly storageTasks = new TaskQueue();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /**
   * Loads the newest entries, and deletes the rest and any that are damaged. Chunks are left for
   * readChunkedList, so that a large campaign does not slow the launch.
   */
  async restoreQueries(): Promise<void> {
    try {
      const keys = await this.listKeys();
      const storedTexts = await this.storage.getMany(keys.filter(key => !isChunkKey(key)));
      const obsoleteKeys = new Set(keys);
      const newestEntries = Object.entries(storedTexts)
        .flatMap(([key, text]) => {
          const entry = parseStoredQuery(text);
          return entry ? [{ key, ...entry }] : [];
        })
        .sort((a, b) => b.updatedAt - a.updatedAt)
        .slice(0, MAX_ENTRY_COUNT);
      for (const { key, queryKey, data, updatedAt, chunkCount } of newestEntries) {
        if (chunkCount === undefined) {
          this.queryClient.setQueryData(queryKey, data, { updatedAt });
        }
        [key, ...listChunkKeys(key, chunkCount)].forEach(usedKey => obsoleteKeys.delete(usedKey));
      }
      await this.storage.removeMany([...obsoleteKeys]);
    } catch (error) {
      console.warn('restoring the query cache failed', error);
    }
  }

  /** Reads the list of a query with `persist: 'chunks'`. Null when it is missing or damaged. */
  readChunkedList<Item>(queryKey: QueryKey): Promise<StoredList<Item> | null> {
    const key = this.keyPrefix + hashKey(queryKey);
    return this.storageTasks.runTask(async () => {
      try {
        const entry = parseStoredQuery(await this.storage.getItem(key));
        if (entry?.chunkCount === undefined) {
          return null;
        }
        const chunkKeys = listChunkKeys(key, entry.chunkCount);
        const texts = await this.storage.getMany(chunkKeys);
        const items = chunkKeys.flatMap((chunkKey): Item[] => JSON.parse(texts[chunkKey] ?? ''));
        return { items, updatedAt: entry.updatedAt };
      } catch (error) {
        console.warn(`reading the chunks of key=${key} failed`, error);
        return null;
      }
    });
  }

  start(): Unsubscribe {
    const unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.query.meta?.persist === 'never') {
        return;
      }
      const { query, action } = event;
      const isFetchResult = action.type === 'success' && !action.manual;
      if (isFetchResult || (action.type === 'error' && hasErrorCode(action.error, 'not_found'))) {
        this.writeQuery(query);
      } else if (action.type === 'success' && query.meta?.persist !== 'chunks') {
        this.changedQueries.add(query);
        this.writeTimer ??= setTimeout(() => this.flushChanges(), WRITE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      this.takeChangedQueries();
    };
  }

  async flushChanges(): Promise<void> {
    await Promise.all(this.takeChangedQueries().map(query => this.writeQuery(query)));
  }

  /** Also deletes what the writes in progress store. */
  deleteStoredQueries(): Promise<void> {
    this.takeChangedQueries();
    return this.storageTasks.runTask(async () => this.storage.removeMany(await this.listKeys()));
  }

  private takeChangedQueries(): Query[] {
    const queries = [...this.changedQueries];
    this.changedQueries.clear();
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    return queries;
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(this.keyPrefix));
  }

  /** The next launch deletes the chunks that this leaves unused. */
  private writeQuery(query: Query): Promise<void> {
    const key = this.keyPrefix + query.queryHash;
    return this.storageTasks.runTask(async () => {
      try {
        const values = serializeQuery(key, query);
        await (values ? this.storage.setMany(values) : this.storage.removeMany([key]));
      } catch (error) {
        console.warn(`storing key=${key} failed`, error);
      }
    });
  }
}
