import { expect } from '@playwright/test';
import { DEMO_EMAILS, test } from '../support/fixtures';

test('petition screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.pressTab('Actions');
  await phone.captureScreen('petitions');

  await phone.pressButton(/^A bus lane/);
  await phone.captureScreen('petition');
  await phone.pressButton('Sign');
  await phone.captureScreen('petition-confirm');
  await phone.pressButton('Sign petition');
  await expect(phone.getButton('Signed')).toBeVisible();
  await phone.captureScreen('petition-signed');
  await phone.pressButton('Back');
  await phone.pressButton(/^Fix the park lights/);
  await phone.captureScreen('petition-closed');
});

test('street action screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.pressTab('Actions');
  await phone.pressTab('Street actions');
  await expect(phone.getText('Nearest first')).toBeVisible();
  await phone.captureScreen('street-actions');

  await phone.pressTab('Petitions');
  await phone.setDeviceState({ allowsLocation: false, isOnline: false });
  await phone.pressTab('Street actions');
  await phone.captureScreen('street-actions-by-date');
});
