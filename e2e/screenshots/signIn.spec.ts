import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test.use({ isSeeded: false });

test('sign-in screens', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.captureScreen('welcome');

  const code = await phone.requestCode('maya@example.org');
  await phone.enterText('6-digit code', code === '481926' ? '481927' : '481926');
  await expect(phone.getText(/isn't right/)).toBeVisible();
  await phone.captureScreen('code-entry-wrong');

  await phone.enterText('6-digit code', code);
  await expect(phone.getLabel('Display name')).toBeVisible();
  await phone.captureScreen('profile-setup');
});
