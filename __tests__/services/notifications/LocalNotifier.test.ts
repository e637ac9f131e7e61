import dayjs from 'dayjs';
import { createDeviceStore } from '../../../dev/device/deviceState';
import { FakeNotifications } from '../../../dev/device/FakeNotifications';
import { LocalNotifier } from '../../../src/services/notifications/LocalNotifier';

function createNotifier() {
  const notifications = new FakeNotifications(createDeviceStore({}));
  const notifier = new LocalNotifier(notifications);
  return { notifications, scheduled: notifications.scheduled, notifier };
}

function buildReminder(dayOffset) {
  const startsAt = dayjs().add(dayOffset, 'day').toISOString();
  return { subjectId: String(dayOffset), title: 'Rally', body: '', startsAt };
}

it('schedules the 25 soonest reminders of a kind', async () => {
  const { scheduled, notifier } = createNotifier();
  const latestFirst = Array.from({ length: 100 }, (_, index) => buildReminder(100 - index));

  await notifier.replaceReminders('event', latestFirst);

  expect([...scheduled.values()].map(({ data }) => Number(data.subjectId))).toEqual(
    Array.from({ length: 25 }, (_, index) => index + 1),
  );
});

it('leaves the reminders of the other kind', async () => {
  const { scheduled, notifier } = createNotifier();
  await notifier.replaceReminders('team', [buildReminder(1)]);

  await notifier.replaceReminders('event', []);

  expect(scheduled.size).toBe(1);
});

it('leaves nothing scheduled by operations that overlap close', async () => {
  const { scheduled, notifier } = createNotifier();

  await Promise.all([
    notifier.replaceReminders('event', [buildReminder(1)]),
    notifier.close(),
    notifier.replaceReminders('team', [buildReminder(2)]),
  ]);

  expect(scheduled.size).toBe(0);
});

it('does not schedule unchanged reminders again', async () => {
  const { notifications, notifier } = createNotifier();
  const reminder = buildReminder(1);
  await notifier.replaceReminders('team', [reminder]);
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

  await notifier.replaceReminders('team', [{ ...reminder }]);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('schedules the same reminders again after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { notifications, scheduled, notifier } = createNotifier();
  const reminders = [buildReminder(1)];
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('disk full'));
  await notifier.replaceReminders('team', reminders);

  await notifier.replaceReminders('team', reminders);

  expect(scheduled.size).toBe(1);
});
