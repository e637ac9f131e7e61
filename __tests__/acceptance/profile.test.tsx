import { waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createCanvass, submitLog } from '../support/campaigns';
import { createEvent } from '../support/feed';
import { launchApp, restartApp } from '../support/phone';
import { openProfileRow } from '../support/profile';
import { createAccount, createOrganizer } from '../support/server';

it('shows a new doors total on returning to Profile', async () => {
  const { member, building } = await createCanvass();
  const phone = await launchApp(member);
  await phone.pressTab('Profile');
  await phone.findByLabelText('0 Doors');
  await phone.pressTab('Actions');

  await submitLog(member, building, 7);
  await phone.pressTab('Profile');

  expect(await phone.findByLabelText('7 Doors')).toBeOnTheScreen();
});

it('shows an edited name and neighbourhood', async () => {
  const phone = await launchApp(await createAccount());
  await openProfileRow(phone, 'Edit profile');

  await phone.enterText('Display name', 'Maya B.');
  await phone.enterText('Neighbourhood (optional)', 'Sugar Hill');
  await phone.pressButton('Save');

  expect(await phone.findByText('Maya B.')).toBeOnTheScreen();
  expect(phone.getByText('Sugar Hill')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  const phone = await launchApp(await createAccount());
  await openProfileRow(phone, 'Edit profile');
  await phone.enterText('Display name', 'Maya B.');

  await phone.pressButton('Back');

  expect(await phone.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('lists only the events that I am going to', async () => {
  const [organizer, account] = [await createOrganizer(), await createAccount()];
  const event = await createEvent(organizer);
  await createEvent(organizer, { title: 'Assembly' });
  await account.api.put(`/events/${event.id}/rsvp`, { status: 'going' });
  const phone = await launchApp(account);

  await openProfileRow(phone, 'My RSVPs');

  expect(await phone.findByText('Rally')).toBeOnTheScreen();
  expect(phone.queryByText('Assembly')).toBeNull();
});

it('opens a team from My teams', async () => {
  const phone = await launchApp((await createCanvass()).member);
  await openProfileRow(phone, 'My teams');

  await phone.pressButton(/^Team 1, Warm Homes/);

  expect(await phone.findByRole('button', { name: /^Next: 142/ })).toBeOnTheScreen();
});

it.each([
  ['organizer', 1],
  ['volunteer', 0],
])('shows role=%s %d Organizer tools row', async (role, expectedCount) => {
  const phone = await launchApp(await createAccount('Jo Chen', role));

  await phone.pressTab('Profile');
  await phone.findByText('jo@example.org');

  expect(phone.queryAllByRole('button', { name: 'Organizer tools' })).toHaveLength(expectedCount);
});

it('keeps a dark appearance through a restart, for native controls too', async () => {
  const phone = await launchApp(await createAccount());
  await phone.pressTab('Profile');
  await phone.pressTab('Dark');
  const overrideScheme = jest.spyOn(phone.device.appearance, 'overrideScheme');

  const restartedPhone = await restartApp(phone);
  await restartedPhone.findByRole('tab', { name: 'Profile' });

  expect(restartedPhone.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(overrideScheme).toHaveBeenLastCalledWith('dark');
});

it('unblocks a person', async () => {
  const [account, other] = [await createAccount(), await createAccount('Dev Patel')];
  await account.api.put(`/me/blocks/${other.user.id}`);
  const phone = await launchApp(account);
  await openProfileRow(phone, 'Privacy and my data');
  await phone.pressButton(/^Blocked people/);

  await phone.pressButton('Unblock Dev Patel');

  expect(await phone.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('saves an export of my data', async () => {
  const phone = await launchApp(await createAccount());
  await openProfileRow(phone, 'Privacy and my data');

  await phone.pressButton(/^Export my data/);
  await phone.findByText('Saved stoopside-my-data.json');

  const text = phone.device.files.exportedTexts.get('stoopside-my-data.json');
  expect(JSON.parse(text).profile.email).toBe('maya@example.org');
});

it('opens a mail to the contact address', async () => {
  const phone = await launchApp(await createAccount());
  await openProfileRow(phone, 'Privacy and my data');

  await phone.pressButton(/^Contact the organizers/);

  await waitFor(() => expect(phone.device.links.openedUrls).toEqual(['mailto:hello@example.org']));
});

it.each([
  ['community rules', 'Treat people with respect'],
  ['privacy notice', 'What we keep'],
])('shows the %s before sign-in', async (link, expectedHeading) => {
  const phone = await launchApp();

  await phone.pressButton(link);

  expect(await phone.findByText(expectedHeading)).toBeOnTheScreen();
});
