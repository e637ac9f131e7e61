import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { DEMO_EMAILS, test } from '../support/fixtures';

/** Both sides of West 114th to 120th Street, between Malcolm X and Frederick Douglass Blvd. */
function buildAddressRows() {
  const rows = [];
  for (let street = 114; street <= 120; street += 1) {
    for (let number = 100; number < 300; number += 1) {
      const north = street - 112 + (number % 2 ? 0.22 : -0.22);
      const west = Math.floor(number / 100) - 0.88 + (number % 100) * 0.0076;
      const lat = 40.79948 + north * 0.000635 + west * 0.00119;
      const lng = -73.95155 + north * 0.000464 - west * 0.002845;
      rows.push(`WEST ${street}TH STREET,${number},${lat},${lng},${1 + ((street * number) % 10)}`);
    }
  }
  return [...rows, 'LENOX AVENUE,,40.8,-73.95,4', 'LENOX AVENUE,90,,,4', rows[0]];
}

async function chooseFile(phone, buttonName, lines) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  const buffer = Buffer.from(lines.join('\n'));
  await (await chooser).setFiles({ name: 'harlem-addresses.csv', mimeType: 'text/csv', buffer });
}

/** The server handles the request, and its response waits for the returned function. */
async function holdResponse(page, url) {
  let releaseResponse;
  const release = new Promise(resolve => (releaseResponse = resolve));
  await page.route(url, async route => {
    const response = await route.fetch();
    await release;
    await route.fulfill({ response });
  });
  return releaseResponse;
}

async function createDraftCampaign(request) {
  const account = await request.post('/control/accounts', {
    data: { email: DEMO_EMAILS.organizer },
  });
  const response = await request.post('/api/campaigns', {
    headers: { Authorization: `Bearer ${(await account.json()).token}` },
    data: {
      name: 'Fair Rents',
      startsOn: dayjs().add(7, 'day').format('YYYY-MM-DD'),
      endsOn: dayjs().add(37, 'day').format('YYYY-MM-DD'),
      doorTarget: 6000,
    },
  });
  await expect(response).toBeOK();
}

test('ImportBuildings and SplitTeams, from a file to teams', async ({ openPhone, request }) => {
  await createDraftCampaign(request);
  const phone = await openPhone(DEMO_EMAILS.organizer);
  await phone.pressTab('Profile');
  await phone.pressButton('Organizer tools');
  await phone.pressButton(/^Campaigns/);
  await phone.pressButton(/^Fair Rents/);
  await phone.pressButton('Import buildings');
  await chooseFile(phone, 'Choose a file', buildAddressRows());
  await expect(phone.getButton('Street, Choose')).toBeVisible();
  await phone.captureScreen('ImportBuildings-columns');
  await chooseFile(phone, 'Change file', ['STREET,NUMBER,LAT,LON,UNITS', ...buildAddressRows()]);
  await expect(phone.getButton('Street, STREET')).toBeVisible();
  await phone.captureScreen('ImportBuildings-preview');
  await phone.pressButton(/^2 rows skipped/);
  await phone.captureScreen('ImportBuildings-skipped');
  await phone.pressButton('Import 1,400 buildings');
  await expect(phone.getText('1,400 buildings imported')).toBeVisible();
  await phone.captureScreen('ImportBuildings-done');

  await phone.pressButton('Split into teams');
  await phone.enterText('Number of teams', '8');
  await expect(phone.getButton('Create 8 teams')).toBeEnabled();
  await phone.captureScreen('SplitTeams-new');
  const releaseResponse = await holdResponse(phone.page, /team-splits/);
  await phone.pressButton('Create 8 teams');
  await expect(phone.getText('Drawing the territories… 87%')).toBeVisible();
  await phone.saveScreenshot('loading', 'SplitTeams-progress');
  releaseResponse();
  await expect(phone.getButton('Open the campaign')).toBeVisible();
  await phone.captureScreen('SplitTeams-done');
});
