import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import type { DoorLog } from '../../services/api/doorLogs';
import { getPendingLogs, type OutboxState, sumDoors } from '../../services/outbox/entries';
import { doorLogKeys } from '../../services/query/campaignKeys';

export function useOutboxState(): OutboxState {
  return useStore(useAccount().outbox.store);
}

/** Returns the unsent doors by building id and by campaign id. */
export function usePendingDoors(): Map<string, number> {
  const { queryClient } = useAccount();
  // After a lost response, a log is still in the outbox although the totals already include it.
  const unsentLogs = getPendingLogs(useOutboxState().entries).filter(({ log }) => {
    const storedLogs = queryClient.getQueryData<DoorLog[]>(doorLogKeys.ofBuilding(log.buildingId));
    return !storedLogs?.some(storedLog => storedLog.id === log.id);
  });
  return sumDoors(unsentLogs);
}
