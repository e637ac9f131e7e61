import type { Notifications } from '../../device/DeviceServices';
import { TaskQueue } from '../../utils/TaskQueue';
import type { NotificationMessage, SubjectKind } from '../api/notifications';
import type { NotificationTarget } from './target';

const REMINDER_LEAD_TIME_MS = 60 * 60_000;
/** Android keeps 50 scheduled notifications for an app, and iOS 64. */
const MAX_REMINDERS_PER_KIND = 25;

export type ReminderKind = Extract<SubjectKind, 'event' | 'team'>;

export interface Reminder {
  subjectId: string;
  title: string;
  body: string;
  startsAt: string;
}

function getFireTime(reminder: Reminder): number {
  return Date.parse(reminder.startsAt) - REMINDER_LEAD_TIME_MS;
}

/** Shows and schedules the system notifications of one account, one operation at a time. */
export class LocalNotifier {
  private readonly operations = new TaskQueue();
  private readonly scheduledJsonByKind = new Map<ReminderKind, string>();
  private isClosed = false;

  constructor(private readonly notifications: Notifications) {}

  showMessage({ id, title, body, subjectKind, subjectId }: NotificationMessage): Promise<void> {
    const data = { subjectKind, subjectId, notificationId: id } satisfies NotificationTarget;
    return this.enqueueOperation(async () => {
      if (await this.notifications.hasPermission()) {
        await this.notifications.showNotification({ id, title, body, data });
      }
    });
  }

  /** Makes `reminders` the scheduled ones of `subjectKind`, moving or cancelling earlier ones. */
  replaceReminders(subjectKind: ReminderKind, reminders: Reminder[]): Promise<void> {
    const idPrefix = `reminder:${subjectKind}:`;
    return this.enqueueOperation(async () => {
      const upcomingReminders = reminders
        .filter(reminder => getFireTime(reminder) > Date.now())
        .sort((a, b) => getFireTime(a) - getFireTime(b))
        .slice(0, MAX_REMINDERS_PER_KIND);
      // Each live frame changes the campaign that a team's reminder derives from.
      const json = JSON.stringify(upcomingReminders);
      if (json === this.scheduledJsonByKind.get(subjectKind)) {
        return;
      }
      this.scheduledJsonByKind.delete(subjectKind);
      const currentIds = upcomingReminders.map(reminder => idPrefix + reminder.subjectId);
      for (const id of await this.notifications.listScheduledIds()) {
        if (id.startsWith(idPrefix) && !currentIds.includes(id)) {
          await this.notifications.cancelNotification(id);
        }
      }
      for (const reminder of upcomingReminders) {
        const { subjectId, title, body } = reminder;
        const data = { subjectKind, subjectId } satisfies NotificationTarget;
        await this.notifications.scheduleNotification(
          { id: idPrefix + subjectId, title, body, data },
          new Date(getFireTime(reminder)),
        );
      }
      this.scheduledJsonByKind.set(subjectKind, json);
    });
  }

  /** Cancels everything, including what an operation in progress schedules, and accepts no more. */
  close(): Promise<void> {
    const cancellation = this.enqueueOperation(() => this.notifications.cancelAllNotifications());
    this.isClosed = true;
    return cancellation;
  }

  private async enqueueOperation(operation: () => Promise<void>): Promise<void> {
    if (!this.isClosed) {
      await this.operations
        .runTask(operation)
        .catch(error => console.warn('updating local notifications failed', error));
    }
  }
}
