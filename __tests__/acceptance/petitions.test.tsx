import { fireEvent } from '@testing-library/react-native';
import { createPetition } from '../support/actions';
import { launchApp, restartApp } from '../support/phone';
import { apiUrl, createAccount, createOrganizer } from '../support/server';

const PAST_INSTANT = '2020-01-01T00:00:00Z';

async function openPetition(phone) {
  await phone.pressTab('Actions');
  await phone.pressButton(/^Keep the heat on/);
  await phone.findByText('Pass the heat bill.');
}

async function launchAtPetition(fields = {}) {
  const organizer = await createOrganizer();
  const petition = await createPetition(organizer, fields);
  const phone = await launchApp(await createAccount());
  await openPetition(phone);
  return { organizer, phone, path: `/petitions/${petition.id}` };
}

async function signPetition(phone) {
  await phone.pressButton('Sign');
  await phone.pressButton('Sign petition');
}

it('check 9: signing makes the count 1 and the button Signed, also after reopening', async () => {
  const { phone } = await launchAtPetition();

  await signPetition(phone);

  expect(await phone.findByRole('button', { name: 'Signed' })).toBeDisabled();
  expect(phone.getByLabelText('1 of 100 signatures')).toBeOnTheScreen();

  await phone.setDeviceState({ isOnline: false });
  const reopenedPhone = await restartApp(phone);
  await openPetition(reopenedPhone);

  expect(reopenedPhone.getByRole('button', { name: 'Signed' })).toBeDisabled();
  expect(reopenedPhone.getByLabelText('1 of 100 signatures')).toBeOnTheScreen();
});

it('says before signing that organizers will see the name', async () => {
  const { phone } = await launchAtPetition();

  await phone.pressButton('Sign');

  expect(await phone.findByText(/Organizers will see your name/)).toBeOnTheScreen();
});

it('signs nothing when the dialog is cancelled', async () => {
  const { organizer, phone, path } = await launchAtPetition();

  await phone.pressButton('Sign');
  await phone.pressButton('Cancel');
  await phone.pullToRefresh();

  expect((await organizer.api.get(path)).data.signatureCount).toBe(0);
});

it('signs once on a double tap', async () => {
  const { organizer, phone, path } = await launchAtPetition();
  await phone.pressButton('Sign');
  const confirmButton = await phone.findByRole('button', { name: 'Sign petition' });

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await phone.findByRole('button', { name: 'Signed' });
  expect((await organizer.api.get(path)).data.signatureCount).toBe(1);
});

it('shows the signed state in the list', async () => {
  const { phone } = await launchAtPetition();

  await signPetition(phone);
  await phone.findByRole('button', { name: 'Signed' });
  await phone.pressButton('Back');

  expect(await phone.findByRole('button', { name: /Signed.*1 of 100/ })).toBeOnTheScreen();
});

it('fails visibly when signing offline', async () => {
  const { phone } = await launchAtPetition();
  await phone.setDeviceState({ isOnline: false });

  await signPetition(phone);

  expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect(await phone.findByRole('button', { name: 'Sign', disabled: false })).toBeOnTheScreen();
});

it('shows the final count of a closed petition', async () => {
  const { phone } = await launchAtPetition({ closesAt: PAST_INSTANT });

  expect(phone.getByText('Final count')).toBeOnTheScreen();
  expect(phone.queryByRole('button', { name: 'Sign' })).toBeNull();
});

it('explains that a petition closed while the dialog was open', async () => {
  const { organizer, phone, path } = await launchAtPetition();
  await phone.pressButton('Sign');
  await organizer.api.patch(path, { closesAt: PAST_INSTANT });

  await phone.pressButton('Sign petition');

  expect(await phone.findByRole('alert', { name: 'This petition has closed.' })).toBeOnTheScreen();
  expect(await phone.findByText('Final count')).toBeOnTheScreen();
});

it('shares the title and a link', async () => {
  const { phone, path } = await launchAtPetition();

  await phone.pressButton(/^Share/);

  expect(phone.device.sharing.sharedMessages[0].message).toBe(
    `Keep the heat on\n${apiUrl}/share${path}`,
  );
});
