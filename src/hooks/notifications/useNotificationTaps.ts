import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../contexts/RuntimeContext';
import { targetSchema } from '../../services/notifications/target';
import { useOpenNotification } from './useOpenNotification';

/** Opens the subject of a tapped system notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent((data: unknown) => {
    const target = targetSchema.safeParse(data);
    if (target.success) {
      openNotification(target.data);
    }
  });
  useEffect(() => notifications.subscribeToTaps(data => handleTap(data)), [notifications]);
}
