import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage, Unsubscribe } from '../../device/DeviceServices';
import { hasErrorCode } from '../api/errors';

/** Increase when a cached response changes shape. Entries of other versions are refetched. */
const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 2000;
const MAX_ENTRY_COUNT = 400;
/** Android cannot read a stored value above about 2 MB. */
const MAX_ENTRY_LENGTH = 1_000_000;
/** A longer list cannot fit an entry, and serializing it would block the JavaScript thread. */
const MAX_LIST_LENGTH = 5000;
const MAX_STORED_PAGE_COUNT = 3;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function parseStoredQuery(text: string | null): StoredQuery | null {
  try {
    const entry: StoredQuery = JSON.parse(text ?? '');
    return entry.version === FORMAT_VERSION && Array.isArray(entry.queryKey) ? entry : null;
  } catch {
    return null;
  }
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Returns null for a deleted record, and for data that is too large to store. */
function serializeQuery({ queryKey, state: { data, dataUpdatedAt, error } }: Query): string | null {
  if (hasErrorCode(error, 'not_found') || (Array.isArray(data) && data.length > MAX_LIST_LENGTH)) {
    return null;
  }
  const entry: StoredQuery = {
    version: FORMAT_VERSION,
    queryKey,
    data: isPagedData(data) ? keepFirstPages(data) : data,
    updatedAt: dataUpdatedAt,
  };
  const text = JSON.stringify(entry);
  return text.length <= MAX_ENTRY_LENGTH ? text : null;
}

/**
 * Stores each query under its own key, so that one change rewrites one entry. Entries never
 * expire. The cache can be fetched again, so a storage failure is logged and otherwise ignored.
 */
export class QueryPersister {
  private readonly changedQueries = new Set<Query>();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Loads the newest entries, and deletes the rest and any that are damaged. */
  async restoreQueries(): Promise<void> {
    try {
      const storedTexts = await this.storage.getMany(await this.listKeys());
      const obsoleteKeys = new Set(Object.keys(storedTexts));
      const newestEntries = Object.entries(storedTexts)
        .flatMap(([key, text]) => {
          const entry = parseStoredQuery(text);
          return entry ? [{ key, ...entry }] : [];
        })
        .sort((a, b) => b.updatedAt - a.updatedAt)
        .slice(0, MAX_ENTRY_COUNT);
      for (const { key, queryKey, data, updatedAt } of newestEntries) {
        this.queryClient.setQueryData(queryKey, data, { updatedAt });
        obsoleteKeys.delete(key);
      }
      await this.storage.removeMany([...obsoleteKeys]);
    } catch (error) {
      console.warn('restoring the query cache failed', error);
    }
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
      } else if (action.type === 'success' && query.meta?.persist !== 'onFetch') {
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

  async deleteStoredQueries(): Promise<void> {
    this.takeChangedQueries();
    await this.storage.removeMany(await this.listKeys());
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

  private async writeQuery(query: Query): Promise<void> {
    const key = this.keyPrefix + query.queryHash;
    const text = serializeQuery(query);
    try {
      await (text === null ? this.storage.removeMany([key]) : this.storage.setItem(key, text));
    } catch (error) {
      console.warn(`storing query ${query.queryHash} failed`, error);
    }
  }
}
