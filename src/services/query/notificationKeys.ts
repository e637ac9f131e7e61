import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { SubjectKind } from '../api/notifications';
import { campaignKeys, doorLogKeys, teamKeys } from './campaignKeys';
import { eventKeys, postKeys } from './feedKeys';

export const notificationKeys = {
  all: ['notifications'],
  inbox: ['notifications', 'inbox'],
  summary: ['notifications', 'summary'],
} as const;

const SUBJECT_KEYS: Record<SubjectKind, QueryKey[]> = {
  post: [postKeys.lists],
  event: [eventKeys.all],
  campaign: [campaignKeys.lists],
  team: [campaignKeys.all, teamKeys.all],
  team_logs: [doorLogKeys.all],
};

/** Refetches the inbox, and the data that a notification about `subjectKind` reports a change of. */
export function invalidateSubject(queryClient: QueryClient, subjectKind: SubjectKind): void {
  for (const queryKey of [notificationKeys.all, ...SUBJECT_KEYS[subjectKind]]) {
    queryClient.invalidateQueries({ queryKey });
  }
}
