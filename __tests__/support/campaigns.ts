import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { launchApp } from './phone';
import { createAccount, createOrganizer } from './server';

export const HARLEM_AREA = {
  type: 'Polygon',
  coordinates: [
    [
      [-73.97, 40.79],
      [-73.93, 40.79],
      [-73.93, 40.82],
      [-73.97, 40.82],
      [-73.97, 40.79],
    ],
  ],
};

export async function createCampaign(organizer, fields = {}) {
  const response = await organizer.api.post('/campaigns', {
    name: 'Warm Homes',
    areaPolygon: HARLEM_AREA,
    startsOn: dayjs().subtract(2, 'day').format('YYYY-MM-DD'),
    endsOn: dayjs().add(20, 'day').format('YYYY-MM-DD'),
    doorTarget: 100,
    status: 'open',
    ...fields,
  });
  return response.data;
}

export async function createTeam(organizer, campaign, fields = {}) {
  const response = await organizer.api.post(`/campaigns/${campaign.id}/teams`, {
    name: 'Team 1',
    meetPlace: '120th St and Malcolm X Blvd',
    meetLat: 40.8046,
    meetLng: -73.9478,
    meetAt: dayjs().add(3, 'day').toISOString(),
    ...fields,
  });
  return response.data;
}

/** A higher house number is further from the team's meeting point. */
export async function createBuilding(organizer, team, houseNumber, fields = {}) {
  const streetName = fields.streetName ?? 'West 120 Street';
  const response = await organizer.api.post(`/campaigns/${team.campaignId}/buildings`, {
    address: `${houseNumber} ${streetName}`,
    streetName,
    teamId: team.id,
    lat: 40.8046,
    lng: -73.9478 - houseNumber / 100_000,
    doorCount: 10,
    ...fields,
  });
  return response.data;
}

export async function createMember(team, displayName?) {
  const account = await createAccount(displayName);
  await account.api.put(`/campaigns/${team.campaignId}/signup`);
  await account.api.put(`/teams/${team.id}/membership`);
  return account;
}

/** An open campaign with one team, one member, and numbers 142 and 146 with 10 doors each. */
export async function createCanvass() {
  const organizer = await createOrganizer();
  const campaign = await createCampaign(organizer);
  const team = await createTeam(organizer, campaign);
  const building = await createBuilding(organizer, team, 142);
  const secondBuilding = await createBuilding(organizer, team, 146);
  return { organizer, campaign, team, building, secondBuilding, member: await createMember(team) };
}

export async function submitLog(account, building, knocked, fields = {}) {
  const log = {
    id: randomUUID(),
    buildingId: building.id,
    knocked,
    loggedAt: new Date(),
    ...fields,
  };
  return (await account.api.post('/door-logs', { logs: [log] })).data.results[0];
}

export async function getCampaignTotal(account, campaign) {
  return (await account.api.get(`/campaigns/${campaign.id}`)).data.doorsKnocked;
}

export async function openCampaign(phone) {
  await phone.pressTab('Door to Door');
  await phone.pressButton(/^Warm Homes/);
}

export async function openMyTeam(phone) {
  await phone.pressTab('Door to Door');
  await phone.pressButton(/^My team/);
}

export async function openBuilding(phone, building) {
  await openMyTeam(phone);
  await phone.pressButton(new RegExp(`^${building.address}`));
}

export async function logDoors(phone, knocked) {
  await phone.enterText('Doors knocked', String(knocked));
  await phone.pressButton(new RegExp(`^Log ${knocked} door`));
}

export async function launchAtBuilding() {
  const canvass = await createCanvass();
  const phone = await launchApp(canvass.member);
  await openBuilding(phone, canvass.building);
  await phone.findByLabelText('Doors knocked');
  return { ...canvass, phone };
}

export async function launchWithPendingLog() {
  const context = await launchAtBuilding();
  await context.phone.setDeviceState({ isOnline: false });
  await logDoors(context.phone, 3);
  await context.phone.findByText('Pending');
  return context;
}
