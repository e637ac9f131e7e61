import { act, fireEvent } from '@testing-library/react-native';
import {
  createBuilding,
  createCampaign,
  createCanvass,
  createTeam,
  getCampaignTotal,
  openCampaign,
  submitLog,
} from '../support/campaigns';
import {
  enterFields,
  getEditorMap,
  launchCampaignTools,
  launchOrganizerTools,
  listRecords,
  saveForm,
  tapMap,
} from '../support/organizer';
import { launchApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const TRIANGLE = [
  [0, 0],
  [1, 1],
  [1, 0],
];

describe('drawing the area', () => {
  let organizer;
  let phone;

  beforeEach(async () => {
    organizer = await createOrganizer();
    phone = await launchOrganizerTools(organizer, /^Campaigns/, 'New campaign');
    await enterFields(phone, { Name: 'Warm Homes', 'Door target': '500' });
    await phone.pressButton('Draw the area');
    await tapMap(phone, ...TRIANGLE);
  });

  it('stores tapped and dragged corners as a closed GeoJSON ring', async () => {
    await act(async () => getEditorMap(phone).markers[2].onDragEnd({ lat: 2, lng: 0 }));
    await phone.pressButton('Use this area');

    await saveForm(phone, 'Create campaign');

    const [campaign] = await listRecords(organizer, '/campaigns');
    expect(campaign.areaPolygon.coordinates[0].map(String)).toEqual(['0,0', '1,1', '0,2', '0,0']);
  });

  it('keeps the drawn corners when the editor is closed and opened again', async () => {
    fireEvent.press(phone.getAllByRole('button', { name: 'Back' }).at(-1));

    await phone.pressButton('Draw the area');

    expect(phone.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  it('refuses an outline that crosses itself', async () => {
    await tapMap(phone, [0, 1]);

    await phone.pressButton('Use this area');

    expect(phone.getByText('The outline crosses itself.')).toBeOnTheScreen();
  });

  it.each(['Undo', 'Clear'])('refuses the too few corners that %s leaves', async buttonName => {
    await phone.pressButton(buttonName);

    await phone.pressButton('Use this area');

    expect(phone.getByText('An area needs at least three corners.')).toBeOnTheScreen();
  });
});

it("says how many doors go with a campaign's deletion", async () => {
  const { organizer, building } = await createCanvass();
  await submitLog(organizer, building, 7);

  const phone = await launchCampaignTools(organizer, 'Details, area and status', 'Delete');

  expect(await phone.findByText(/the logs of 7 knocked doors/)).toBeOnTheScreen();
});

it("closes a deleted campaign's screens", async () => {
  const phone = await launchApp((await createCanvass()).organizer);
  await openCampaign(phone);
  for (const name of ['More options', 'Manage campaign', 'Details, area and status', 'Delete']) {
    await phone.pressButton(name);
  }

  await phone.pressButton('Delete for good');

  expect(await phone.findByRole('heading', { name: 'No open campaigns' })).toBeOnTheScreen();
});

it('offers to resubmit the logs that arrived while a campaign was closed', async () => {
  const { organizer, campaign, member, building } = await createCanvass();
  await organizer.api.patch(`/campaigns/${campaign.id}`, { status: 'closed' });
  await submitLog(member, building, 4);
  const phone = await launchCampaignTools(organizer, 'Details, area and status');

  await phone.pressTab('Open');
  await phone.pressButton('Save changes');
  await phone.pressButton('Count now');

  await phone.findByRole('alert', { name: /^Counted: 1/ });
  expect(await getCampaignTotal(organizer, campaign)).toBe(4);
});

it('creates a building with a new street and a new team', async () => {
  const { organizer } = await createCanvass();
  const position = { Latitude: '40.8', Longitude: '-73.95' };
  const phone = await launchCampaignTools(organizer, 'Buildings', 'New building');
  await enterFields(phone, {
    Address: '2 Lenox Avenue',
    'Street name': 'Lenox Avenue',
    Doors: '6',
    ...position,
  });
  await phone.pressButton('Team, No team');
  await phone.pressButton('New team');
  await enterFields(phone, { Name: 'North', 'Meeting point': 'The corner', ...position });
  await phone.pressButton('Create team');
  await phone.findByRole('button', { name: 'Team, North' });

  await phone.pressButton('Create building');

  expect(await phone.findByLabelText(/^2 Lenox Avenue, 0 of 6 doors · North/)).toBeOnTheScreen();
});

it('assigns a whole street, except a deselected building, to a team', async () => {
  const { organizer, campaign, team, building } = await createCanvass();
  await createBuilding(organizer, team, 2, { streetName: 'Lenox Avenue' });
  const newTeam = await createTeam(organizer, campaign, { name: 'Team 2' });
  const phone = await launchCampaignTools(organizer, 'Assign buildings');
  await phone.findByText('2 Lenox Avenue');

  await phone.pressButton('Select a street');
  await phone.pressButton('West 120 Street');
  await phone.findByText('Assign 2 buildings');
  await phone.pressButton(/^146 West 120 Street/);
  await phone.pressButton('Assign 1 building');
  await saveForm(phone, /^Team 2/);

  expect(await listRecords(organizer, `/teams/${newTeam.id}/buildings`)).toMatchObject([
    { id: building.id },
  ]);
});

it('assigns a volunteer who has no team, from "Needs attention"', async () => {
  const { organizer, campaign, team } = await createCanvass();
  const volunteer = await createAccount('Jo Chen');
  await volunteer.api.put(`/campaigns/${campaign.id}/signup`);
  const phone = await launchOrganizerTools(organizer, /^1 volunteer has no team/, /^Jo Chen/);

  await saveForm(phone, /^Team 1/);

  expect((await volunteer.api.get(`/campaigns/${campaign.id}`)).data.myTeam.id).toBe(team.id);
});

it('appoints a lead', async () => {
  const { organizer } = await createCanvass();

  const phone = await launchCampaignTools(
    organizer,
    'Volunteers',
    /^Maya Brooks/,
    'Make team lead',
  );

  expect(await phone.findByLabelText('Maya Brooks, Team 1, Lead')).toBeOnTheScreen();
});

it("merges a street that is given another street's name", async () => {
  const { organizer, team } = await createCanvass();
  await createBuilding(organizer, team, 150, { streetName: 'W 120 St' });
  const phone = await launchCampaignTools(organizer, 'Streets', /^W 120 St/);

  await phone.enterText('Street name', 'West 120 Street');
  await saveForm(phone);

  expect(await phone.findByLabelText('West 120 Street, 0 of 30 doors')).toBeOnTheScreen();
});

it('shows a new over-count in Recounts as it arrives', async () => {
  const { organizer, member, building } = await createCanvass();
  const phone = await launchCampaignTools(organizer, 'Recounts');
  await phone.findByText('Nothing to recount');

  await submitLog(member, building, 12);

  expect(await phone.findByText('rejected – recount')).toBeOnTheScreen();
});

it('opens the logs of a team that the organizer is not in', async () => {
  const { organizer, member, building } = await createCanvass();
  await submitLog(member, building, 4);
  const phone = await launchCampaignTools(organizer, 'Teams', /^Team 1/, /^Buildings and logs/);

  await phone.pressButton('Logs');

  expect(
    await phone.findByRole('button', { name: /^142 West 120 Street, .*4 doors/ }),
  ).toBeOnTheScreen();
});

it('leads from an empty list of buildings to the import', async () => {
  const organizer = await createOrganizer();
  await createCampaign(organizer);
  const phone = await launchCampaignTools(organizer, 'Buildings');
  await phone.findByText('No buildings yet');

  await phone.pressButton('Import buildings');

  expect(await phone.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
