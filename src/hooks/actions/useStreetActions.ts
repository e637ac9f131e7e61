import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listUpcomingStreetActions, type StreetAction } from '../../services/api/streetActions';
import { streetActionKeys } from '../../services/query/actionKeys';

export function useStreetActions(): UseQueryResult<StreetAction[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: streetActionKeys.upcoming,
    queryFn: () => listUpcomingStreetActions(http),
  });
}
