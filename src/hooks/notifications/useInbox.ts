import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import {
  getInboxSummary,
  type InboxNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/api/notifications';
import { notificationKeys } from '../../services/query/notificationKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useInbox(): PagedQuery<InboxNotification> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: notificationKeys.inbox,
    fetchPage: cursor => listNotifications(http, cursor),
  });
}

export function useUnreadCount(): number {
  const { http } = useAccount();
  const query = useQuery({
    queryKey: notificationKeys.summary,
    queryFn: () => getInboxSummary(http),
  });
  return query.data?.unreadCount ?? 0;
}

/** Takes the notification's id. A failure shows only as the notification staying unread. */
export function useMarkRead(): UseMutationResult<void, Error, string> {
  const { http, queryClient, runtime } = useAccount();
  return useMutation({
    async mutationFn(notificationId) {
      await runtime.device.notifications.cancelNotification(notificationId);
      await markNotificationRead(http, notificationId);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
    meta: { showsOwnError: true },
  });
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(http),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}
