import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listBuildingLogs, listMyRejectedLogs } from '../../services/api/doorLogs';
import { type HistoryLog, mergeHistory } from '../../services/outbox/history';
import { doorLogKeys } from '../../services/query/campaignKeys';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useOutboxState } from './useOutboxState';

export function useBuildingHistory(buildingId: string): HistoryLog[] {
  const { http, userId } = useAccount();
  const query = useQuery<HistoryLog[]>({
    queryKey: doorLogKeys.ofBuilding(buildingId),
    queryFn: () => listBuildingLogs(http, buildingId),
  });
  return mergeHistory(query.data ?? [], useOutboxState(), userId).filter(
    log => log.buildingId === buildingId,
  );
}

/** Lists the user's pending and rejected logs. */
export function useUncountedLogs(): HistoryLog[] {
  const { http, userId } = useAccount();
  const query = useQuery({
    queryKey: doorLogKeys.myRejected(),
    queryFn: () => listMyRejectedLogs(http),
  });
  useRefetchOnFocus(query);
  return mergeHistory(query.data ?? [], useOutboxState(), userId);
}
