import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from '../../contexts/RuntimeContext';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  requestPermission: () => Promise<boolean>;
}

/** A query, so that it is read again when the user returns from Settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDevice();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    meta: { persist: 'never' },
  });
  const requestPermission = useCallback(async () => {
    const isAllowed = await notifications.requestPermission();
    await refetch();
    return isAllowed;
  }, [notifications, refetch]);
  return { isGranted, requestPermission };
}
