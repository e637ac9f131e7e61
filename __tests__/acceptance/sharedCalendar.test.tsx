import { createEvent, openEvent } from '../support/feed';
import { launchApp, restartApp } from '../support/phone';
import { openProfileRow } from '../support/profile';
import { createAccount, createOrganizer } from '../support/server';
import { requestCode } from '../support/signIn';

async function saveToCalendar(phone) {
  await openEvent(phone);
  await phone.pressButton('Add to calendar');
  return phone.findByRole('alert', { name: /your calendar/ });
}

/** Returns the phone with a second account signed in, after a first one saved the event. */
async function launchAsSecondAccount() {
  await createEvent(await createOrganizer());
  await createAccount('Dev Patel');
  const firstPhone = await launchApp(await createAccount());
  await saveToCalendar(firstPhone);
  const phone = await restartApp(firstPhone);
  await openProfileRow(phone, 'Sign out');
  await phone.enterText('6-digit code', await requestCode(phone, 'dev@example.org'));
  return phone;
}

it('tells a second account that the event was added', async () => {
  const toast = await saveToCalendar(await launchAsSecondAccount());

  expect(toast).toHaveTextContent('Added to your calendar');
});

it("does not duplicate the first account's entry", async () => {
  const phone = await launchAsSecondAccount();

  await saveToCalendar(phone);

  expect(phone.device.calendar.entries.size).toBe(1);
});
