import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Rewrites the data of each query under `queryKey`. A partial update does not replace a fetch, so
 * each query keeps its fetch time and stays invalidated if it was. `update` returns its argument to
 * leave a query alone.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { isInvalidated, dataUpdatedAt } = query.state;
    const data = queryClient.getQueryData<Data>(query.queryKey);
    const updatedData = data === undefined ? data : update(data);
    if (updatedData !== data) {
      queryClient.setQueryData<Data>(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
      if (isInvalidated) {
        query.invalidate();
      }
    }
  }
}
