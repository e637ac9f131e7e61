import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { getOverview, type Overview } from '../../services/api/overview';
import { organizerKeys } from '../../services/query/organizerKeys';

/** No live frame reports a new recount, report or sign-up. */
const REFETCH_INTERVAL_MS = 30_000;

export function useOverview(): UseQueryResult<Overview> {
  const { http } = useAccount();
  return useQuery({
    queryKey: organizerKeys.overview,
    queryFn: () => getOverview(http),
    refetchInterval: useIsFocused() && REFETCH_INTERVAL_MS,
  });
}
