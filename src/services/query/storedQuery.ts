import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { hasErrorCode } from '../api/errors';

/** Increase when a cached response changes shape. Entries of other versions are refetched. */
const FORMAT_VERSION = 1;
/** Android cannot read a stored value above about 2 MB. */
const MAX_VALUE_LENGTH = 1_000_000;
/** A longer list cannot fit one value, so it is not serialized to find that out. */
const MAX_INLINE_ITEM_COUNT = 5000;
const CHUNK_ITEM_COUNT = 1000;
const CHUNK_KEY_PATTERN = /\/chunk\/\d+$/;
const MAX_STORED_PAGE_COUNT = 3;

/** An entry has either `data`, or a list in `chunkCount` further storage values. */
export interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  data?: unknown;
  chunkCount?: number;
}

export function isChunkKey(key: string): boolean {
  return CHUNK_KEY_PATTERN.test(key);
}

export function listChunkKeys(entryKey: string, chunkCount = 0): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${entryKey}/chunk/${index}`);
}

/** Returns null for an entry that is missing, damaged or of another version. */
export function parseStoredQuery(text: string | null): StoredQuery | null {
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

function serializeChunks(
  entryKey: string,
  entry: StoredQuery,
  items: unknown[],
): Record<string, string> {
  const chunkCount = Math.ceil(items.length / CHUNK_ITEM_COUNT);
  const values = { [entryKey]: JSON.stringify({ ...entry, chunkCount }) };
  listChunkKeys(entryKey, chunkCount).forEach((chunkKey, index) => {
    const start = index * CHUNK_ITEM_COUNT;
    values[chunkKey] = JSON.stringify(items.slice(start, start + CHUNK_ITEM_COUNT));
  });
  return values;
}

/** Returns the values to store by key, or null for a deleted record or data that is too large. */
export function serializeQuery(entryKey: string, query: Query): Record<string, string> | null {
  const { data, dataUpdatedAt: updatedAt, error } = query.state;
  const entry: StoredQuery = { version: FORMAT_VERSION, queryKey: query.queryKey, updatedAt };
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  if (Array.isArray(data) && query.meta?.persist === 'chunks') {
    return serializeChunks(entryKey, entry, data);
  }
  if (Array.isArray(data) && data.length > MAX_INLINE_ITEM_COUNT) {
    return null;
  }
  const text = JSON.stringify({ ...entry, data: isPagedData(data) ? keepFirstPages(data) : data });
  return text.length <= MAX_VALUE_LENGTH ? { [entryKey]: text } : null;
}
