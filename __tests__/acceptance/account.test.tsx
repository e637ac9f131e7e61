import { waitFor } from '@testing-library/react-native';
import { createPetition } from '../support/actions';
import { createCanvass, getCampaignTotal, logDoors, openBuilding } from '../support/campaigns';
import { createPost } from '../support/feed';
import { launchApp, restartApp } from '../support/phone';
import { openProfileRow } from '../support/profile';
import { createAccount, createOrganizer } from '../support/server';
import { requestCode } from '../support/signIn';

function signOut(phone) {
  return openProfileRow(phone, 'Sign out');
}

async function deleteAccount(phone) {
  await openProfileRow(phone, 'Delete account');
  await phone.pressButton('Delete my account');
}

function failRequests(phone, shouldFail) {
  phone.device.network.interceptRequest = (request, sendRequest) =>
    shouldFail(request.url) ? Promise.reject(new Error('connection reset')) : sendRequest();
}

async function launchWithUnsentLog() {
  const canvass = await createCanvass();
  const phone = await launchApp(canvass.member);
  await openBuilding(phone, canvass.building);
  failRequests(phone, url => url === '/door-logs');
  await logDoors(phone, 3);
  await phone.findByRole('button', { name: /^Undo: 3 doors/ });
  return { ...canvass, phone: await restartApp(phone) };
}

it.each([signOut, deleteAccount])(
  '%p leaves no token, cache, file or reminder',
  async endSession => {
    const phone = await launchApp((await createCanvass()).member);
    const { keychain, storage, files, notifications } = phone.device;
    files.cachedFiles.set('leaflet.pdf', new ArrayBuffer(1));
    await waitFor(() => expect(notifications.scheduled.size).toBe(1));

    await endSession(phone);
    await phone.findByLabelText('Email');

    expect(await keychain.readToken()).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
    expect(files.cachedFiles.size).toBe(0);
    expect(notifications.scheduled.size).toBe(0);
  },
);

it('shows a second account on the same phone nothing of the first', async () => {
  const [organizer, account] = [await createOrganizer(), await createAccount()];
  await createPost(organizer);
  await account.api.put(`/petitions/${(await createPetition(organizer)).id}/signature`);
  await createAccount('Dev Patel');
  const phone = await launchApp(account);
  await phone.findByLabelText('Notifications, 1 unread');
  await phone.pressTab('Actions');
  await phone.findByText('Signed');

  await signOut(phone);
  // With no fresh data, anything on screen would have come from the first account's cache.
  failRequests(phone, url => !url.startsWith('/auth/'));
  await phone.enterText('6-digit code', await requestCode(phone, 'dev@example.org'));

  expect(await phone.findByLabelText('Notifications')).toBeOnTheScreen();
  await phone.pressTab('Actions');
  expect(await phone.findByText("Couldn't load this")).toBeOnTheScreen();
  await phone.pressTab('Profile');
  expect(await phone.findByText('Dev Patel')).toBeOnTheScreen();
});

it('sends an unsent log before deleting the account, and removes the outbox', async () => {
  const { phone, organizer, campaign } = await launchWithUnsentLog();
  await openProfileRow(phone, 'Delete account');

  failRequests(phone, () => false);
  await phone.pressButton('Delete my account');
  await phone.findByText('Your account was deleted.');

  expect(await getCampaignTotal(organizer, campaign)).toBe(3);
  expect(await phone.device.storage.getAllKeys()).toEqual([]);
});

it('keeps the account when its outbox cannot be sent', async () => {
  const { phone, member } = await launchWithUnsentLog();

  await deleteAccount(phone);

  expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect((await member.api.get('/me')).status).toBe(200);
});

it('tells the last organizer why their account cannot be deleted', async () => {
  const phone = await launchApp(await createOrganizer());

  await deleteAccount(phone);

  expect(await phone.findByRole('alert', { name: /needs an organizer/ })).toBeOnTheScreen();
});
