import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '../api/types';
import { updateQueries } from './updateQueries';

export interface Identified {
  id: string;
}

/** The keys of a kind of record. Every query under `lists` is a paged query. */
export interface RecordKeys {
  lists: QueryKey;
  detail: (id: string) => QueryKey;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;

/** Rewrites each page of the paged queries under `queryKey`. */
export function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], isLastPage: boolean) => Item[],
): void {
  updateQueries<PagedData<Item>>(queryClient, queryKey, data => ({
    ...data,
    pages: data.pages.map((page, index) => ({
      ...page,
      items: updateItems(page.items, index === data.pages.length - 1),
    })),
  }));
}

export function replaceListItem<Item extends Identified>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  record: Item,
): void {
  updatePages<Item>(queryClient, queryKey, items =>
    items.map(item => (item.id === record.id ? record : item)),
  );
}

/** Call after a change: a response that was read before it would otherwise undo it on screen. */
export function restartFetches(queryClient: QueryClient, queryKey: QueryKey): void {
  const queries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  queryClient.cancelQueries({ queryKey });
  queryClient.refetchQueries({ predicate: query => queries.includes(query) });
}

/** Shows the server's answer to a change in the record's detail and in every list. */
export function storeChangedRecord(
  queryClient: QueryClient,
  keys: RecordKeys,
  record: Identified,
): void {
  restartFetches(queryClient, keys.lists);
  restartFetches(queryClient, keys.detail(record.id));
  queryClient.setQueryData(keys.detail(record.id), record);
  replaceListItem(queryClient, keys.lists, record);
}
