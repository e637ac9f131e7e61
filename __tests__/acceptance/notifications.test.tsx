import { act, waitFor } from '@testing-library/react-native';
import { createCanvass, submitLog } from '../support/campaigns';
import { createPost } from '../support/feed';
import { launchConnectedApp } from '../support/live';
import { launchApp } from '../support/phone';
import { openProfileRow, pressSwitch } from '../support/profile';
import { createAccount, createOrganizer } from '../support/server';

async function launchAtInbox(account, unreadCount) {
  const phone = await launchApp(account);
  await phone.pressButton(`Notifications, ${unreadCount} unread`);
  return phone;
}

it('marks the bell when a post is published while the app is open', async () => {
  const phone = await launchConnectedApp(await createAccount());

  await createPost(await createOrganizer());

  expect(await phone.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

it('shows a new post as a system notification that opens it', async () => {
  const phone = await launchConnectedApp(await createAccount());
  const { notifications } = phone.device;
  await createPost(await createOrganizer());
  await waitFor(() => expect(notifications.shown.size).toBe(1));

  act(() => notifications.simulateTap([...notifications.shown.values()][0]));

  expect(await phone.findByLabelText('Add a comment')).toBeOnTheScreen();
});

it('opens one screen when a tap is reported twice', async () => {
  const post = await createPost(await createOrganizer());
  const phone = await launchApp(await createAccount());
  await phone.findByText('Heat bill');
  const notification = { data: { subjectKind: 'post', subjectId: post.id } };

  act(() => {
    phone.device.notifications.simulateTap(notification);
    phone.device.notifications.simulateTap(notification);
  });
  await phone.pressButton('Back');

  expect(await phone.findByRole('tab', { name: 'For You' })).toBeOnTheScreen();
});

it('marks a notification read when it is opened', async () => {
  const account = await createAccount();
  await createPost(await createOrganizer());
  const phone = await launchAtInbox(account, 1);

  await phone.pressButton(/^Heat bill, Unread/);
  await phone.findByLabelText('Add a comment');
  await phone.pressButton('Back');

  expect(await phone.findByLabelText(/^Heat bill, Bring your story/)).toBeOnTheScreen();
});

it('clears the bell after marking all as read', async () => {
  const [organizer, account] = [await createOrganizer(), await createAccount()];
  await createPost(organizer);
  await createPost(organizer);
  const phone = await launchAtInbox(account, 2);

  await phone.pressButton('Mark all as read');
  await phone.pressButton('Back');

  expect(await phone.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it("opens the team's logs from a lead's recount notification", async () => {
  const { organizer, team, building, member } = await createCanvass();
  await organizer.api.patch(`/teams/${team.id}/members/${member.user.id}`, { isLead: true });
  await submitLog(organizer, building, 11);
  const phone = await launchAtInbox(member, 1);

  await phone.pressButton(/^A log needs a recount/);

  expect(await phone.findByText(/rejected – recount/i)).toBeOnTheScreen();
});

it('stores a toggle on the server', async () => {
  const account = await createAccount();
  const phone = await launchApp(account);
  await openProfileRow(phone, 'Notifications, On');

  await pressSwitch(phone, 'News');

  await waitFor(async () => expect((await account.api.get('/me')).data.notifyNews).toBe(false));
});

it('restores a toggle that could not be saved', async () => {
  const phone = await launchApp(await createAccount(), { isOnline: false });
  await openProfileRow(phone, 'Notifications, On');

  await pressSwitch(phone, 'News');

  expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect(await phone.findByRole('switch', { name: 'News', checked: true })).toBeOnTheScreen();
});

it('offers Settings after the permission is denied', async () => {
  const phone = await launchApp(await createAccount(), { allowsNotifications: false });
  await openProfileRow(phone, 'Notifications, On');

  await phone.pressButton(/^Allow alerts/);
  await phone.pressButton(/Open Settings/);

  expect(phone.device.links.settingsOpenCount).toBe(1);
});
