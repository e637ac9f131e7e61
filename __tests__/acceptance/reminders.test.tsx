import { act, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { createCanvass } from '../support/campaigns';
import { buildEventTimes, createEvent } from '../support/feed';
import { createDevice, launchApp, launchApps, restartApp } from '../support/phone';
import { openProfileRow, pressSwitch } from '../support/profile';
import { createAccount, createOrganizer } from '../support/server';

/** Waits until there is one reminder an hour before each of `startTimes`, and no other. */
function expectReminders(phone, startTimes) {
  return waitFor(() =>
    expect([...phone.device.notifications.scheduled.values()].map(({ fireAt }) => fireAt)).toEqual(
      startTimes.map(time => dayjs(time).subtract(1, 'hour').toDate()),
    ),
  );
}

async function createRsvp() {
  const [organizer, account] = [await createOrganizer(), await createAccount()];
  const event = await createEvent(organizer);
  await account.api.put(`/events/${event.id}/rsvp`, { status: 'going' });
  return { organizer, account, event, path: `/events/${event.id}` };
}

async function launchWithEventReminder() {
  const rsvp = await createRsvp();
  const phone = await launchApp(rsvp.account);
  await expectReminders(phone, [rsvp.event.startsAt]);
  return { ...rsvp, phone };
}

async function launchWithTeamReminder() {
  const { organizer, team, member } = await createCanvass();
  const phone = await launchApp(member);
  await expectReminders(phone, [team.meetAt]);
  return { organizer, phone, path: `/teams/${team.id}` };
}

it('asks for permission at the first RSVP, and then schedules its reminder', async () => {
  const event = await createEvent(await createOrganizer());
  const phone = await launchApp(await createAccount(), { allowsNotifications: false });
  phone.device.notifications.requestPermission = async () => {
    phone.device.store.setState({ allowsNotifications: true });
    return true;
  };
  await phone.pressTab('Events');

  await phone.pressButton('RSVP to Rally');

  await expectReminders(phone, [event.startsAt]);
});

it('asks for no permission at launch', async () => {
  const device = await createDevice((await createRsvp()).account, { allowsNotifications: false });
  const requestPermission = jest.spyOn(device.notifications, 'requestPermission');

  const [phone] = launchApps(device);
  await openProfileRow(phone, 'My RSVPs');
  await phone.findByText('Rally');

  expect(requestPermission).not.toHaveBeenCalled();
});

it('opens the event from its reminder', async () => {
  const { phone } = await launchWithEventReminder();
  const { notifications } = phone.device;

  act(() => notifications.simulateTap([...notifications.scheduled.values()][0]));

  expect(await phone.findByText('Children welcome.')).toBeOnTheScreen();
});

it('moves the reminder with the event', async () => {
  const { organizer, phone, path } = await launchWithEventReminder();
  const times = buildEventTimes(72, 74);

  await organizer.api.patch(path, times);

  await expectReminders(phone, [times.startsAt]);
});

it.each([
  ['is cancelled', (api, path) => api.patch(path, { cancelled: true })],
  ['is deleted', (api, path) => api.delete(path)],
  ['moves to within the hour', (api, path) => api.patch(path, buildEventTimes(0.5, 2))],
])('cancels the reminder when the event %s', async (_description, changeEvent) => {
  const { organizer, phone, path } = await launchWithEventReminder();

  await changeEvent(organizer.api, path);

  await expectReminders(phone, []);
});

it('cancels the reminder when the RSVP is withdrawn', async () => {
  const { phone } = await launchWithEventReminder();
  await phone.pressTab('Events');

  await phone.pressButton('Going to Rally');

  await expectReminders(phone, []);
});

it.each([
  ['All notifications', launchWithEventReminder],
  ['Events', launchWithEventReminder],
  ['Team', launchWithTeamReminder],
])('cancels the reminder when "%s" is turned off', async (toggle, launchWithReminder) => {
  const { phone } = await launchWithReminder();
  await openProfileRow(phone, 'Notifications, On');

  await pressSwitch(phone, toggle);

  await expectReminders(phone, []);
});

it('keeps the reminder through an offline restart', async () => {
  const { phone, event } = await launchWithEventReminder();
  await phone.setDeviceState({ isOnline: false });

  const restartedPhone = await restartApp(phone);
  await openProfileRow(restartedPhone, 'My RSVPs');

  await expectReminders(restartedPhone, [event.startsAt]);
});

it("moves the reminder with the team's meeting", async () => {
  const { organizer, phone, path } = await launchWithTeamReminder();
  const meetAt = dayjs().add(5, 'day').toISOString();

  await organizer.api.patch(path, { meetAt });

  await expectReminders(phone, [meetAt]);
});

it('cancels the reminder when the team is deleted', async () => {
  const { organizer, phone, path } = await launchWithTeamReminder();

  await organizer.api.delete(path);

  await expectReminders(phone, []);
});
