import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../services/api/types';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<Page<Item>>;
  /** A search keeps the previous results while it loads, and is not stored on the phone. */
  isSearch?: boolean;
}

const FIRST_CURSOR: string | null = null;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Queries a cursor-paged list. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isSearch,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { persist: isSearch ? 'never' : undefined },
  });
}
