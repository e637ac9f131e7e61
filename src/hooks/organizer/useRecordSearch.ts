import { useEffect, useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { fetchPage } from '../../services/api/client';
import { organizerKeys } from '../../services/query/organizerKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const DEBOUNCE_MS = 200;

export interface RecordSearch<Item> {
  search: string;
  setSearch: (search: string) => void;
  query: PagedQuery<Item>;
}

/** Pages through a list that the server searches. */
export function useRecordSearch<Item>(
  path: string,
  filters: Record<string, unknown> = {},
): RecordSearch<Item> {
  const { http } = useAccount();
  const [search, setSearch] = useState('');
  const [sentSearch, setSentSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSentSearch(search), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  const params = { ...filters, search: sentSearch };
  const query = usePagedQuery<Item>({
    queryKey: organizerKeys.search(path, params),
    fetchPage: cursor => fetchPage(http, path, { ...params, cursor }),
    isSearch: true,
  });
  return { search, setSearch, query };
}
