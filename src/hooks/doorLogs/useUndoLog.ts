import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { HistoryLog } from '../../services/outbox/history';

/** Even a pending log gets a queued undo, because it may already have reached the server. */
export function useUndoLog(
  onUndo?: (logId: string) => void,
): UseMutationResult<void, Error, HistoryLog> {
  const { outbox } = useAccount();
  return useMutation({
    mutationFn: ({ id, buildingId }) =>
      outbox.store.getState().rejections.some(rejection => rejection.log.id === id)
        ? outbox.dismissRejection(id)
        : outbox.addEntry({ kind: 'undo', logId: id, buildingId }),
    onSuccess: (_result, log) => onUndo?.(log.id),
  });
}
