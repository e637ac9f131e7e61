import { createQueryClient } from '../../../src/services/query/queryClient';
import { updatePages } from '../../../src/services/query/recordCache';
import { updateQueries } from '../../../src/services/query/updateQueries';

const QUERY_KEY = ['records'];

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient(jest.fn());
});

it('keeps the fetch time', () => {
  queryClient.setQueryData(QUERY_KEY, [1], { updatedAt: 1000 });

  updateQueries(queryClient, QUERY_KEY, () => [2]);

  expect(queryClient.getQueryState(QUERY_KEY)).toMatchObject({ data: [2], dataUpdatedAt: 1000 });
});

it('does not notify subscribers when the data is unchanged', () => {
  queryClient.setQueryData(QUERY_KEY, [1]);
  const listener = jest.fn();
  queryClient.getQueryCache().subscribe(listener);

  updateQueries(queryClient, QUERY_KEY, data => data);

  expect(listener).not.toHaveBeenCalled();
});

it('keeps a paged query invalidated', async () => {
  queryClient.setQueryData(QUERY_KEY, { pages: [{ items: [1] }], pageParams: [null] });
  await queryClient.invalidateQueries();

  updatePages(queryClient, QUERY_KEY, () => [2]);

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});
