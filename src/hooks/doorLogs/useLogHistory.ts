import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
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
  const { http, live, userId } = useAccount();
  const query = useQuery({
    queryKey: doorLogKeys.myRejected(),
    queryFn: () => listMyRejectedLogs(http),
  });
  const { data: rejectedLogs, refetch } = query;
  useRefetchOnFocus(query);

  // A lead's acceptance or correction of a log arrives as a change of its building.
  useEffect(() => {
    const buildingIds = new Set(rejectedLogs?.map(log => log.buildingId));
    return live.addFrameListener(frame => {
      if (frame.type === 'total' && frame.buildings?.some(({ id }) => buildingIds.has(id))) {
        refetch();
      }
    });
  }, [live, rejectedLogs, refetch]);

  return mergeHistory(rejectedLogs ?? [], useOutboxState(), userId);
}
