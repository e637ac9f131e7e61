import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { themes } from '../../constants/theme';
import { t } from '../../i18n';
import type { LocalNotification, Notifications } from '../DeviceServices';
import { resetTap, subscribeToTaps } from './notificationTaps';

/** On Android, notifee parses a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: t('common.notificationChannel'),
    importance: AndroidImportance.HIGH,
  });
  const body = encodeText(notification.body);
  return {
    ...notification,
    title: encodeText(notification.title),
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: themes.light.colors.blue,
      pressAction: { id: 'default' },
      // Without this style the body is cut to one line. The style rejects an empty text.
      style: body ? { type: AndroidStyle.BIGTEXT, text: body } : undefined,
    },
    ios: { sound: 'default' },
  };
}

export const notifications: Notifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  async showNotification(notification) {
    resetTap(notification.id);
    await notifee.displayNotification(await buildNotification(notification));
  },
  // Without `alarmManager` the trigger is inexact, and needs no exact-alarm permission.
  async scheduleNotification(notification, fireAt) {
    resetTap(notification.id);
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
    });
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToTaps,
};
