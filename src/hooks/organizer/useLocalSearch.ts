import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { matchesSearch } from '../../utils/text';

export interface LocalSearch<Item> {
  search: string;
  setSearch: (search: string) => void;
  query: Pick<UseQueryResult<Item[]>, 'data' | 'error' | 'isStale' | 'dataUpdatedAt' | 'refetch'>;
}

/** Searches a list that the phone holds whole. */
export function useLocalSearch<FieldName extends string, Item extends Record<FieldName, string>>(
  query: LocalSearch<Item>['query'],
  fieldName: FieldName,
): LocalSearch<Item> {
  const { data: items, error, isStale, dataUpdatedAt, refetch } = query;
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const data = useMemo(
    () =>
      deferredSearch
        ? items?.filter(item => matchesSearch(item[fieldName], deferredSearch))
        : items,
    [items, fieldName, deferredSearch],
  );
  return { search, setSearch, query: { data, error, isStale, dataUpdatedAt, refetch } };
}
