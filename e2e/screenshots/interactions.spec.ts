import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { DEMO_EMAILS, resetServer, test } from '../support/fixtures';
import { ApiInterceptor } from './ApiInterceptor';
import { removeItems } from './revivers';

// From a list these screens open with cached data, so only a link shows their other states.
for (const [name, path] of [
  ['EventDetail', 'events'],
  ['PetitionDetail', 'petitions'],
  ['PostDetail-link', 'posts'],
  ['CampaignDetail-link', 'campaigns'],
]) {
  test(`${name} from a link to a deleted record`, async ({ openPhone }) => {
    const phone = await openPhone(DEMO_EMAILS.volunteer);
    const api = new ApiInterceptor(phone);
    await api.install();
    api.suspendRequests();
    const url = `stoopside://${path}/${randomUUID()}`;
    await phone.page.evaluate(link => window.previewDevice.links.simulateIncomingUrl(link), url);
    await expect(
      phone.page.getByRole('heading', { name: /^(Event|Petition|News|Campaign)$/ }),
    ).toBeVisible();
    await phone.saveScreenshot('loading', name);
    await api.failRequests();
    await phone.saveScreenshot('error', name);
    await api.restoreResponses();
    await phone.saveScreenshot('empty', name);
  });
}

async function getHeaders(request, role) {
  const response = await request.post('/control/accounts', { data: { email: DEMO_EMAILS[role] } });
  return { Authorization: `Bearer ${(await response.json()).token}` };
}

async function openMyTeam(phone) {
  await phone.performSteps([{ tab: 'Door to Door' }, /^My team/]);
}

// It opens from a cached list, and loads anything only when the building leaves that list.
test('BuildingLog of a building that was reassigned', async ({ createPhone, request }) => {
  await resetServer(request, { isSeeded: true });
  const phone = await createPhone();
  const api = new ApiInterceptor(phone);
  await api.install();
  await phone.launchApp(DEMO_EMAILS.volunteer);
  await openMyTeam(phone);
  await phone.pressButton(/^Next: /);
  api.suspendRequests(/campaigns\/[^/]+\/buildings/);
  await api.transformResponses(removeItems);
  await expect(phone.getSkeletons()).toBeVisible();
  await phone.saveScreenshot('loading', 'BuildingLog');
  await api.failRequests();
  await phone.saveScreenshot('error', 'BuildingLog');
});

// Its button appears only once the walk has loaded, so it has no loading state.
test('WalkMap of a team that was deleted', async ({ openPhone, request }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await openMyTeam(phone);
  await phone.pressButton('Map of the walk');
  const campaigns = await (
    await request.get('/api/campaigns?status=open', {
      headers: await getHeaders(request, 'volunteer'),
    })
  ).json();
  const { myTeam } = campaigns.items.find(campaign => campaign.myTeam);
  await request.delete(`/api/teams/${myTeam.id}`, {
    headers: await getHeaders(request, 'organizer'),
  });
  await expect(phone.getButton('Go back')).toBeVisible();
  await phone.saveScreenshot('error', 'WalkMap');
});

for (const [name, title] of [
  ['Material', /^Window poster/],
  ['Material-pdf', /^Door script/],
]) {
  test(`${name} that is not saved, then damaged`, async ({ createPhone, request }) => {
    await resetServer(request, { isSeeded: true });
    const phone = await createPhone();
    await phone.page.route('/api/files/*', route => route.abort());
    await phone.launchApp(DEMO_EMAILS.volunteer);
    await openMyTeam(phone);
    await phone.pressTab('Materials');
    await phone.getButton(title).waitFor();
    await phone.setDeviceState({ isOnline: false });
    await phone.pressButton(title);
    await expect(phone.getButton('Retry')).toBeVisible();
    await phone.saveScreenshot('offline', `${name}-unsaved`);
    await phone.page.route('/api/files/*', route => route.fulfill({ body: 'damaged' }));
    await phone.setDeviceState({ isOnline: true });
    await expect(phone.getText("Couldn't open this file")).toBeVisible();
    await phone.saveScreenshot('error', `${name}-damaged`);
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

test('JoinTeam after signing up', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.performSteps([{ tab: 'Door to Door' }, 'Sign up for Buses for 116th']);
  await expect(phone.getButton('Join Team 1')).toBeVisible();
  await phone.saveScreenshot('light', 'JoinTeam-toast');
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
