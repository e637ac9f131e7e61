import { createCanvass } from '../support/campaigns';
import { launchApp } from '../support/phone';
import { buildAddressRows, HEADER, openCampaignMenuItem, startImport } from '../support/planning';

async function openSplit(organizer) {
  const phone = await launchApp(organizer);
  await openCampaignMenuItem(phone, 'Split into teams');
  return phone;
}

it('leads from an address file to an open campaign with teams', async () => {
  const { phone, readCampaign } = await startImport([HEADER, ...buildAddressRows(12)]);

  await phone.pressButton('Import 12 buildings');
  await phone.pressButton('Split into teams');
  await phone.enterText('Number of teams', '3');
  await phone.pressButton('Create 3 teams');
  await phone.findByText('3 teams are ready');
  await phone.pressButton('Open the campaign');

  expect(await phone.findByText(/^Warm Homes is open/)).toBeOnTheScreen();
  expect(await readCampaign()).toMatchObject({ status: 'open', doorTotal: 60 });
});

it('previews a file without storing it', async () => {
  const { phone, readCampaign } = await startImport([HEADER, ...buildAddressRows(3)]);

  expect(await phone.findByLabelText('15 Doors')).toBeOnTheScreen();
  expect((await readCampaign()).doorTotal).toBe(0);
});

it('lists a skipped row with its number and reason', async () => {
  const { phone } = await startImport([
    HEADER,
    ...buildAddressRows(2),
    'Oak Street,,40.8,-73.95,5',
  ]);

  await phone.pressButton('1 row skipped');

  expect(await phone.findByText('No house number (1)')).toBeOnTheScreen();
  expect(phone.getByText('Row 4')).toBeOnTheScreen();
});

it('lets the organizer choose the columns of a file without a header', async () => {
  const { phone } = await startImport(buildAddressRows(2));

  for (const [index, field] of ['Street', 'House number', 'Latitude', 'Longitude'].entries()) {
    await phone.pressButton(`${field}, Choose`);
    await phone.pressButton(new RegExp(`^Column ${index + 1}`));
    await phone.findByLabelText(`${field}, Column ${index + 1}`);
  }

  expect(await phone.findByRole('button', { name: 'Import 2 buildings' })).toBeEnabled();
});

it('names projected coordinates as the cause of a refusal', async () => {
  const { phone } = await startImport(['street,number,x,y', 'Main Street,1,997000,230000']);

  expect(await phone.findByText(/coordinates are projected/)).toBeOnTheScreen();
});

it('names the nearest town when the coordinates could be swapped', async () => {
  const { phone } = await startImport([HEADER, 'Main Street,1,30.0626,31.2497,5']);

  expect(await phone.findByText(/^The nearest town is Cairo/)).toBeOnTheScreen();
});

it('keeps the preview when the import fails offline', async () => {
  const { phone } = await startImport([HEADER, ...buildAddressRows(2)]);
  await phone.findByLabelText('10 Doors');
  await phone.setDeviceState({ isOnline: false });

  await phone.pressButton('Import 2 buildings');

  expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect(phone.getByLabelText('10 Doors')).toBeOnTheScreen();
});

it('keeps the members when the territories are redrawn', async () => {
  const { organizer, campaign } = await createCanvass();
  const phone = await openSplit(organizer);

  await phone.pressButton('Increase Number of teams');
  await phone.pressButton('Share among 2 teams');
  await phone.pressButton('Redraw');

  await phone.findByText('2 teams are ready');
  const teams = (await organizer.api.get(`/campaigns/${campaign.id}/teams`)).data.items;
  expect(teams.map(team => team.memberCount)).toEqual([1, 0]);
});

it('explains why there cannot be more teams than buildings', async () => {
  const phone = await openSplit((await createCanvass()).organizer);

  await phone.enterText('Number of teams', '9');

  expect(await phone.findByText(/^Choose at most 2/)).toBeOnTheScreen();
});
