import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { RecordEndpoint } from '../../services/api/records';
import { organizerKeys } from '../../services/query/organizerKeys';

/** Never cached, so that a form always starts from the server's current values. */
export function useRecord<Read, Body>(
  endpoint: RecordEndpoint<Read, Body>,
  recordId: string | undefined,
): UseQueryResult<Read> {
  const { http } = useAccount();
  return useQuery({
    queryKey: organizerKeys.record(endpoint.collectionPath, recordId),
    queryFn: recordId ? () => endpoint.getRecord(http, recordId) : skipToken,
    gcTime: 0,
    meta: { persist: 'never' },
  });
}
