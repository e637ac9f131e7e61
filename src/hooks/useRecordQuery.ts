import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  type Identified,
  type PagedData,
  type RecordKeys,
  replaceListItem,
} from '../services/query/recordCache';

/** Queries one record. It starts from a list's copy, and the lists follow what it fetches. */
export function useRecordQuery<Item extends Identified>(
  keys: RecordKeys,
  id: string,
  fetchRecord: () => Promise<Item>,
): UseQueryResult<Item> {
  const queryClient = useQueryClient();
  const [listed] = queryClient
    .getQueriesData<PagedData<Item>>({ queryKey: keys.lists })
    .flatMap(([queryKey, data]) => {
      const record = data?.pages.flatMap(page => page.items).find(item => item.id === id);
      return record ? [{ record, queryKey }] : [];
    });
  return useQuery({
    queryKey: keys.detail(id),
    async queryFn({ signal }) {
      const record = await fetchRecord();
      if (!signal.aborted) {
        replaceListItem(queryClient, keys.lists, record);
      }
      return record;
    },
    initialData: listed?.record,
    initialDataUpdatedAt: listed && queryClient.getQueryState(listed.queryKey)?.dataUpdatedAt,
  });
}
