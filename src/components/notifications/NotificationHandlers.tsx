import { useEventReminders } from '../../hooks/notifications/useEventReminders';
import { useNotificationTaps } from '../../hooks/notifications/useNotificationTaps';
import { useTeamReminders } from '../../hooks/notifications/useTeamReminders';

/** Schedules reminders and handles taps, whichever screen is open. */
export function NotificationHandlers(): null {
  useEventReminders();
  useTeamReminders();
  useNotificationTaps();
  return null;
}
