import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { getOverview, type Overview } from '../../services/api/overview';
import { organizerKeys } from '../../services/query/organizerKeys';

export function useOverview(): UseQueryResult<Overview> {
  const { http } = useAccount();
  return useQuery({ queryKey: organizerKeys.overview, queryFn: () => getOverview(http) });
}
