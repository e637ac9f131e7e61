import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  createBuilding,
  createCampaign,
  createCanvass,
  createMember,
  createTeam,
  openBuilding,
  openCampaign,
  openMyTeam,
  submitLog,
} from '../support/campaigns';
import { launchApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

async function openTeamList(phone) {
  await phone.pressTab('Door to Door');
  await phone.pressButton('Sign up for Warm Homes');
}

it('lists the teams after one tap on Sign up', async () => {
  await createCanvass();
  const phone = await launchApp(await createAccount('Jo Chen'));
  await phone.pressTab('Door to Door');

  await phone.pressButton('Sign up for Warm Homes');

  expect(await phone.findByRole('button', { name: 'Join Team 1' })).toBeOnTheScreen();
});

it('check 5: a third user who tries to join a team of two sees "Team full"', async () => {
  const organizer = await createOrganizer();
  const team = await createTeam(organizer, await createCampaign(organizer), { capacity: 2 });
  await createMember(team, 'Dev Patel');
  const phone = await launchApp(await createAccount());
  await openTeamList(phone);
  await phone.findByText(/1 of 2 places left/);
  await createMember(team, 'Jo Chen');

  await phone.pressButton('Join Team 1');

  expect(await phone.findByRole('alert', { name: 'Team full' })).toBeOnTheScreen();
  expect((await organizer.api.get(`/teams/${team.id}`)).data.memberCount).toBe(2);
});

it('offers no Join button for a team that is already full', async () => {
  const organizer = await createOrganizer();
  const team = await createTeam(organizer, await createCampaign(organizer), { capacity: 1 });
  await createMember(team, 'Dev Patel');
  const phone = await launchApp(await createAccount());

  await openTeamList(phone);

  expect(await phone.findByText('Team full')).toBeOnTheScreen();
  expect(phone.queryByRole('button', { name: 'Join Team 1' })).toBeNull();
});

it("opens the team's first building one tap after joining", async () => {
  await createCanvass();
  const phone = await launchApp(await createAccount('Jo Chen'));
  await openTeamList(phone);

  await phone.pressButton('Join Team 1');

  expect(await phone.findByRole('button', { name: 'Next: 142 West 120 Street' })).toBeOnTheScreen();
});

it('fails visibly when signing up offline', async () => {
  await createCampaign(await createOrganizer());
  const phone = await launchApp(await createAccount());
  await phone.pressTab('Door to Door');
  await phone.findByText('Warm Homes');
  await phone.setDeviceState({ isOnline: false });

  await phone.pressButton('Sign up for Warm Homes');

  expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
});

it('offers to join a team again after leaving one', async () => {
  const phone = await launchApp((await createCanvass()).member);
  await openMyTeam(phone);

  await phone.pressButton('More options');
  await phone.pressButton('Leave team');
  await phone.findByText('Leave Team 1?');
  await phone.pressButton('Leave team');

  expect(await phone.findByRole('button', { name: /^Join a team/ })).toBeOnTheScreen();
});

it('leads a volunteer who is moved from the open team to their new one', async () => {
  const { organizer, campaign, member } = await createCanvass();
  const newTeam = await createTeam(organizer, campaign, { name: 'Team 2' });
  const phone = await launchApp(member);
  await openMyTeam(phone);
  await phone.findByText(/^Next: /);
  await organizer.api.post(`/teams/${newTeam.id}/members`, { userId: member.user.id });

  await phone.pressButton('My team');

  expect(await phone.findByRole('heading', { name: 'Team 2' })).toBeOnTheScreen();
});

it('opens directions to the meeting point', async () => {
  const phone = await launchApp((await createCanvass()).member);
  await openMyTeam(phone);

  await phone.pressButton(/^Directions/);

  expect(phone.device.links.openedUrls).toEqual(['https://maps.apple.com/?daddr=40.8046,-73.9478']);
});

it('filters the street list by a search', async () => {
  const { organizer, team, member } = await createCanvass();
  await createBuilding(organizer, team, 2, { streetName: 'Lenox Avenue' });
  const phone = await launchApp(member);
  await openCampaign(phone);

  await phone.enterText('Search streets', 'lenox');

  expect(await phone.findByText('Lenox Avenue')).toBeOnTheScreen();
  expect(phone.queryByText('West 120 Street')).toBeNull();
});

it('hides the map while the keyboard is open for the street search', async () => {
  const phone = await launchApp((await createCanvass()).member);
  await openCampaign(phone);
  await phone.findByRole('button', { name: 'Open the full-screen map' });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));

  expect(phone.queryByRole('button', { name: 'Open the full-screen map' })).toBeNull();
});

it("updates a street's total live", async () => {
  const { organizer, building, member } = await createCanvass();
  const phone = await launchApp(member);
  await openCampaign(phone);
  await phone.findByLabelText('West 120 Street, 0 of 20 doors');

  await submitLog(organizer, building, 4);

  expect(await phone.findByLabelText('West 120 Street, 4 of 20 doors')).toBeOnTheScreen();
});

it("updates a cluster's statuses live", async () => {
  const { organizer, building, member } = await createCanvass();
  const phone = await launchApp(member);
  await openCampaign(phone);
  await phone.findByLabelText('2 buildings, 0 done, 0 started');

  await submitLog(organizer, building, 10);

  expect(await phone.findByLabelText('2 buildings, 1 done, 0 started')).toBeOnTheScreen();
});

it("shows a teammate's log on the building's row", async () => {
  const { team, building, member } = await createCanvass();
  const phone = await launchApp(member);
  await openMyTeam(phone);
  await phone.findByLabelText('142 West 120 Street, 0 of 10 doors, To do');

  await submitLog(await createMember(team, 'Dev Patel'), building, 10);

  expect(
    await phone.findByLabelText('142 West 120 Street, 10 of 10 doors, Done'),
  ).toBeOnTheScreen();
});

it('skips a building with an access status in Next', async () => {
  const { building, member } = await createCanvass();
  const phone = await launchApp(member);
  await openBuilding(phone, building);

  await phone.pressButton('More options');
  await phone.pressButton('Locked entrance');
  await phone.pressButton('Back');

  expect(await phone.findByRole('button', { name: 'Next: 146 West 120 Street' })).toBeOnTheScreen();
});

it('opens a closed campaign that the user took part in', async () => {
  const { organizer, campaign, member } = await createCanvass();
  await organizer.api.patch(`/campaigns/${campaign.id}`, { status: 'closed' });
  const phone = await launchApp(member);

  await openCampaign(phone);

  expect(await phone.findByLabelText('West 120 Street, 0 of 20 doors')).toBeOnTheScreen();
});

it('offers to sign up on a building that the user cannot log yet', async () => {
  await createCanvass();
  const phone = await launchApp(await createAccount('Jo Chen'));
  await openCampaign(phone);
  await phone.pressButton(/^West 120 Street/);

  await phone.pressButton(/^142 West 120 Street/);

  await phone.findByText(/^Only the team/);
  expect(phone.getByRole('button', { name: 'Sign up for Warm Homes' })).toBeOnTheScreen();
});
