import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import { type OutboxState, sumPendingDoors } from '../../services/outbox/entries';

export function useOutboxState(): OutboxState {
  return useStore(useAccount().outbox.store);
}

/** Returns the unsent doors by building id and by campaign id. */
export function usePendingDoors(): Map<string, number> {
  const { entries } = useOutboxState();
  return useMemo(() => sumPendingDoors(entries), [entries]);
}
