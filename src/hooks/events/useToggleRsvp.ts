import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { ApiError } from '../../services/api/errors';
import { type MovementEvent, setRsvp } from '../../services/api/events';
import { eventKeys } from '../../services/query/feedKeys';
import { storeChangedRecord } from '../../services/query/recordCache';

export function useToggleRsvp(): UseMutationResult<MovementEvent, Error, MovementEvent> {
  const { http, queryClient, persister } = useAccount();
  return useMutation({
    mutationFn: event => setRsvp(http, event.id, event.isGoing ? 'notGoing' : 'going'),
    async onSuccess(event) {
      storeChangedRecord(queryClient, eventKeys, event);
      queryClient.invalidateQueries({ queryKey: eventKeys.list('going'), refetchType: 'all' });
      await persister.flushChanges();
    },
    onError(error) {
      // A refusal means that the event was cancelled, moved or deleted since it was fetched.
      if (error instanceof ApiError) {
        queryClient.invalidateQueries({ queryKey: eventKeys.all });
      }
    },
  });
}
