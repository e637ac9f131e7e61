import { launchApp, restartApp } from '../support/phone';
import { createAccount } from '../support/server';
import { requestCode } from '../support/signIn';

function buildWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

it('check 1: a new account lands on For You, which shows "No news yet"', async () => {
  const phone = await launchApp();

  await phone.enterText('6-digit code', await requestCode(phone));
  await phone.enterText('Display name', 'Maya Brooks');
  await phone.pressButton('Continue');

  expect(await phone.findByText('No news yet')).toBeOnTheScreen();
});

it('takes a known email straight to For You', async () => {
  await createAccount();
  const phone = await launchApp();

  await phone.enterText('6-digit code', await requestCode(phone));

  expect(await phone.findByRole('tab', { name: 'For You', selected: true })).toBeOnTheScreen();
});

it('shows the remaining tries after a wrong code', async () => {
  const phone = await launchApp();

  await phone.enterText('6-digit code', buildWrongCode(await requestCode(phone)));

  expect(await phone.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
});

it('shows how long the email is locked after five wrong codes', async () => {
  const phone = await launchApp();
  const code = await requestCode(phone);
  for (const offset of [1, 2, 3, 4, 5]) {
    await phone.enterText('6-digit code', buildWrongCode(code, offset));
    await phone.findByText(/isn't right/);
  }

  await phone.enterText('6-digit code', code);

  expect(await phone.findByText(/locked for 15 minutes/)).toBeOnTheScreen();
});

it('says that the code has expired when the server answers 410', async () => {
  const phone = await launchApp();
  const code = await requestCode(phone);
  phone.device.network.interceptRequest = async () => ({
    status: 410,
    headers: { 'content-type': 'application/json' },
    data: { code: 'expired_code', detail: 'code is older than 0:10:00' },
  });

  await phone.enterText('6-digit code', code);

  expect(await phone.findByText(/That code has expired/)).toBeOnTheScreen();
});

it('shows the offline error when a code is requested without a network', async () => {
  const phone = await launchApp(undefined, { isOnline: false });

  await phone.enterText('Email', 'maya@example.org');
  await phone.pressButton('Send me a code');

  expect(await phone.findByText(/You're offline/)).toBeOnTheScreen();
});

it('refuses a display name of one character', async () => {
  const phone = await launchApp();
  await phone.enterText('6-digit code', await requestCode(phone));

  await phone.enterText('Display name', 'M');
  await phone.pressButton('Continue');

  expect(await phone.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

it('returns to Profile setup after quitting during it', async () => {
  const phone = await launchApp();
  await phone.enterText('6-digit code', await requestCode(phone));
  await phone.findByLabelText('Display name');

  const restartedPhone = await restartApp(phone);

  expect(await restartedPhone.findByLabelText('Display name')).toBeOnTheScreen();
});

it('opens a signed-in app offline', async () => {
  const phone = await launchApp(await createAccount(), { isOnline: false });

  expect(await phone.findByRole('tab', { name: 'For You' })).toBeOnTheScreen();
});

it('deletes a token that outlived an uninstall', async () => {
  const phone = await launchApp(await createAccount());
  await phone.findByRole('tab', { name: 'For You' });
  phone.device.storage.values.clear();

  await (await restartApp(phone)).findByLabelText('Email');

  expect(await phone.device.keychain.readToken()).toBeNull();
});

it('does not repeat Profile setup offline after the cache is lost', async () => {
  const phone = await launchApp();
  await phone.enterText('6-digit code', await requestCode(phone));
  await phone.enterText('Display name', 'Maya Brooks');
  await phone.pressButton('Continue');
  await phone.findByText('No news yet');
  await phone.setDeviceState({ isOnline: false });
  const { storage } = phone.device;
  await storage.removeMany((await storage.getAllKeys()).filter(key => key.includes('/query/')));

  const restartedPhone = await restartApp(phone);

  expect(await restartedPhone.findByRole('tab', { name: 'For You' })).toBeOnTheScreen();
});
