import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listAllEvents, type MovementEvent } from '../../services/api/events';
import { organizerKeys } from '../../services/query/organizerKeys';

export function useUpcomingEvents(): UseQueryResult<MovementEvent[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: organizerKeys.upcomingEvents,
    queryFn: () => listAllEvents(http, {}),
    meta: { persist: 'never' },
  });
}
