import { DEMO_EMAILS, test } from '../support/fixtures';

async function openOrganizerTools(openPhone) {
  const phone = await openPhone(DEMO_EMAILS.organizer);
  await phone.pressTab('Profile');
  await phone.pressButton('Organizer tools');
  return phone;
}

/** Opens and captures each screen in turn, then goes back as many times. */
async function capturePath(phone, steps) {
  for (const [name, buttonName] of Object.entries(steps)) {
    await phone.pressButton(buttonName);
    await phone.captureScreen(`organizer-${name}`);
  }
  for (let index = 0; index < Object.keys(steps).length; index++) {
    await phone.pressButton('Back');
  }
}

test('organizer content screens', async ({ openPhone }) => {
  const phone = await openOrganizerTools(openPhone);
  await phone.captureScreen('organizer-tools');
  await capturePath(phone, { moderation: /reported comment/ });
  await capturePath(phone, { members: /^Members/ });
  await capturePath(phone, { posts: /^Posts/, 'post-form': /^The heat bill/ });
  await capturePath(phone, { events: /^Events,/, 'event-form': /^Rally for fair rents/ });
  await capturePath(phone, { petitions: /^Petitions/, 'petition-form': /^Keep the heat/ });
  await capturePath(phone, { actions: /^Street actions/, 'action-form': 'New street action' });
});

test('organizer campaign screens', async ({ openPhone }) => {
  const phone = await openOrganizerTools(openPhone);
  await phone.pressButton(/^Campaigns/);
  await phone.captureScreen('organizer-campaigns');
  await phone.pressButton(/^Warm Homes Harlem/);
  await phone.captureScreen('organizer-campaign');
  await capturePath(phone, { 'campaign-form': 'Details, area and status', area: 'Edit area' });
  await capturePath(phone, { teams: 'Teams', 'team-form': /^Team 4/, pin: 'Move pin' });
  await capturePath(phone, { buildings: 'Buildings', 'building-form': 'New building' });
  await capturePath(phone, { materials: 'Materials', 'material-form': /^Window poster/ });
  await capturePath(phone, { assign: 'Assign buildings' });
  await capturePath(phone, { volunteers: 'Volunteers' });
  await capturePath(phone, { recounts: 'Recounts', correction: 'Correct' });
  await capturePath(phone, { announce: 'Announce' });
});
