import { expect } from '@playwright/test';
import { DEMO_EMAILS, test } from '../support/fixtures';

test('campaign screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.pressTab('Door to Door');
  await phone.captureScreen('door-to-door');

  await phone.pressButton(/^Warm Homes Harlem/);
  await phone.captureScreen('campaign');
  await phone.pressButton('Open the full-screen map');
  await phone.captureScreen('campaign-map');
  await phone.pressButton('Back');
  await phone.pressButton(/^West 112th Street/);
  await phone.captureScreen('street');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton('Sign up for Buses for 116th');
  await phone.pressButton(/^Join a team/);
  await expect(phone.getText('Team full')).toBeVisible();
  await phone.captureScreen('join-team');
});

test('team and building screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.pressTab('Door to Door');
  await phone.pressButton(/^My team/);
  await phone.captureScreen('team');
  await phone.pressTab('Members');
  await phone.captureScreen('team-members');

  await phone.pressButton(/^Next: /);
  await expect(phone.getText('Synced')).toBeVisible();
  await phone.pressButton('More options');
  await phone.captureScreen('building-options');
  await phone.pressButton('Close');
  await phone.setDeviceState({ isOnline: false });
  await phone.pressButton('Increase Answered');
  await phone.pressButton('Increase Not home');
  await phone.captureScreen('building-log-offline');
  await phone.pressButton('Log 2 doors');
  await phone.captureScreen('building-log-saved');
  await phone.pressButton(/^Undo: 2 doors/);
  await phone.captureScreen('building-log-undo');
});
