import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test.use({ isSeeded: false });

async function completeProfile(phone, displayName) {
  await phone.enterText('Display name', displayName);
  await phone.pressButton('Continue');
}

async function setPin(phone, x, y) {
  await phone.pressButton('Set pin on the map');
  await phone.tapMap(x, y);
  await phone.pressButton('Use this place');
}

async function createOpenCampaign(phone) {
  await phone.pressTab('Profile');
  await phone.pressButton('Organizer tools');
  await phone.pressButton(/^Campaigns/);
  await phone.pressButton('New campaign');
  await phone.enterText('Name', 'Warm Homes');
  await phone.enterText('Door target', '50');
  await phone.pressTab('Open');
  await phone.pressButton('Draw the area');
  await phone.tapMap(120, 200);
  await phone.tapMap(260, 220);
  await phone.tapMap(190, 340);
  await phone.pressButton('Use this area');
  await phone.pressButton('Create campaign');
}

async function createBuildingWithTeam(phone) {
  await phone.pressButton('Buildings');
  await phone.pressButton('New building');
  await phone.enterText('Address', '146 West 120 Street');
  await phone.enterText('Street name', 'West 120 Street');
  await phone.enterText('Doors', '24');
  await setPin(phone, 190, 260);
  await phone.pressButton('Team, No team');
  await phone.pressButton('New team');
  await phone.enterText('Name', 'Team 1');
  await phone.enterText('Meeting point', 'The library steps');
  await setPin(phone, 200, 280);
  await phone.pressButton('Create team');
  await expect(phone.getButton('Team, Team 1')).toBeVisible();
  await phone.pressButton('Create building');
  await expect(phone.getButton(/^146 West 120 Street/)).toBeVisible();
  await phone.pressButton('Back');
}

test('an empty server gets to a volunteer logging doors through the screens alone', async ({
  openPhone,
  request,
}) => {
  // The effect of grant-organizer.
  await request.post('/control/accounts', {
    data: { email: 'rosa@example.org', role: 'organizer' },
  });
  const organizer = await openPhone('rosa@example.org');
  await completeProfile(organizer, 'Rosa Medina');
  await createOpenCampaign(organizer);
  await createBuildingWithTeam(organizer);

  const volunteer = await openPhone('maya@example.org');
  await completeProfile(volunteer, 'Maya Brooks');
  await volunteer.pressTab('Door to Door');
  await volunteer.pressButton('Sign up for Warm Homes');
  await volunteer.pressButton('Join Team 1');
  await volunteer.pressButton('Next: 146 West 120 Street');
  await volunteer.enterText('Doors knocked', '5');
  await volunteer.pressButton('Log 5 doors');

  await expect(volunteer.getText('Synced')).toBeVisible();
  await expect(organizer.getLabel('5 of 50 doors, 10%')).toBeVisible();
});
