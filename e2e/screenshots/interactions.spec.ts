import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { DEMO_EMAILS, test } from '../support/fixtures';
import { ApiInterceptor } from './ApiInterceptor';

// From a list these screens open with cached data, so only a link shows their other states.
for (const [name, path] of [
  ['EventDetail', 'events'],
  ['PetitionDetail', 'petitions'],
  ['PostDetail-link', 'posts'],
]) {
  test(`${name} from a link to a deleted record`, async ({ openPhone }) => {
    const phone = await openPhone(DEMO_EMAILS.volunteer);
    const api = new ApiInterceptor(phone);
    await api.install();
    api.suspendRequests();
    const url = `stoopside://${path}/${randomUUID()}`;
    await phone.page.evaluate(link => window.previewDevice.links.simulateIncomingUrl(link), url);
    await expect(
      phone.page.getByRole('heading', { name: /^(Event|Petition|News)$/ }),
    ).toBeVisible();
    await phone.saveScreenshot('loading', name);
    await api.failRequests();
    await phone.saveScreenshot('error', name);
    await api.restoreResponses();
    await phone.saveScreenshot('empty', name);
  });
}

test('CodeEntry with a wrong code', async ({ openPhone }) => {
  const phone = await openPhone();
  const code = await phone.requestCode(DEMO_EMAILS.volunteer);
  await phone.enterText('6-digit code', code === '481926' ? '481927' : '481926');
  await expect(phone.getText(/isn't right/)).toBeVisible();
  await phone.captureScreen('CodeEntry-wrong');
});

test('BuildingLog with a pending log', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.performSteps([{ tab: 'Door to Door' }, /^My team/, /^Next: /]);
  await expect(phone.getText('Synced')).toBeVisible();
  await phone.setDeviceState({ isOnline: false });
  await phone.pressButton('Log 1 door');
  await phone.captureScreen('BuildingLog-saved');
  await phone.pressButton(/^Undo: 1 door/);
  await phone.captureScreen('BuildingLog-undo');
});

test('dialogs of EventDetail, Profile and PetitionDetail', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.setDeviceState({ allowsCalendar: false });
  await phone.performSteps([{ tab: 'Events' }, /^Rally for fair rents, /, 'Add to calendar']);
  await phone.captureScreen('EventDetail-calendar-denied');
  await phone.performSteps(['Cancel', 'Back', { tab: 'Profile' }, 'Delete account']);
  await phone.captureScreen('Profile-delete');
  await phone.performSteps(['Cancel', { tab: 'Actions' }, /^A bus lane/, 'Sign']);
  await phone.captureScreen('PetitionDetail-confirm');
  await phone.pressButton('Sign petition');
  await expect(phone.getButton('Signed')).toBeVisible();
  await phone.captureScreen('PetitionDetail-signed');
});

test('PetitionForm with validation errors', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.organizer);
  await phone.performSteps([{ tab: 'Profile' }, 'Organizer tools', /^Petitions/, 'New petition']);
  await phone.pressButton('Create petition');
  await phone.captureScreen('PetitionForm-invalid');
});
