import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { themes } from '../../constants/theme';
import { t } from '../../i18n';
import type { LocalNotification, Notifications } from '../DeviceServices';

const tapListeners = new Set<(data: Record<string, unknown>) => void>();

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    tapListeners.forEach(listener => listener(detail.notification?.data ?? {}));
  }
}

// notifee requires the background handler to be registered as the bundle loads.
notifee.onBackgroundEvent(async event => handleEvent(event));

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: t('common.notificationChannel'),
    importance: AndroidImportance.HIGH,
  });
  return {
    ...notification,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: themes.light.colors.blue,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export const notifications: Notifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  async showNotification(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },
  // Without `alarmManager` the trigger is inexact, and needs no exact-alarm permission.
  async scheduleNotification(notification, fireAt) {
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
    });
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    notifee
      .getInitialNotification()
      .then(initial => initial && listener(initial.notification.data ?? {}));
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    return () => {
      tapListeners.delete(listener);
      unsubscribe();
    };
  },
};
