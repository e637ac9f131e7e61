import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useAccount } from '../../contexts/AccountContext';
import { getEvent, listAllEvents, listEvents, type MovementEvent } from '../../services/api/events';
import { eventKeys } from '../../services/query/feedKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useRecordQuery } from '../useRecordQuery';

/** Not part of the query keys, so that yesterday's cached lists still open offline. */
function getStartOfToday(): string {
  return dayjs().startOf('day').toISOString();
}

export function useEvents(): PagedQuery<MovementEvent> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: eventKeys.list('all'),
    fetchPage: cursor => listEvents(http, { cursor, from: getStartOfToday() }),
  });
}

/** All the user's "going" events from today onward, cancelled ones included, as a single page. */
export function useGoingEvents(): PagedQuery<MovementEvent> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: eventKeys.list('going'),
    fetchPage: async () => ({
      items: await listAllEvents(http, { going: true, from: getStartOfToday() }),
      nextCursor: null,
    }),
  });
}

export function useFeaturedEvents(): PagedQuery<MovementEvent> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: eventKeys.list('featured'),
    fetchPage: cursor => listEvents(http, { cursor, featured: true, from: dayjs().toISOString() }),
  });
}

export function useEvent(eventId: string): UseQueryResult<MovementEvent> {
  const { http } = useAccount();
  return useRecordQuery(eventKeys, eventId, () => getEvent(http, eventId));
}
