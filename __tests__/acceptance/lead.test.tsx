import { waitFor } from '@testing-library/react-native';
import {
  createCanvass,
  createMember,
  getCampaignTotal,
  openBuilding,
  openMyTeam,
  submitLog,
} from '../support/campaigns';
import { createDevice, launchApp, launchApps } from '../support/phone';
import { listMails } from '../support/server';

let canvass;
let lead;

async function openTeamLogs(phone) {
  await openMyTeam(phone);
  await phone.pressButton(/^Logs/);
  return phone;
}

beforeEach(async () => {
  canvass = await createCanvass();
  lead = await createMember(canvass.team, 'Jordan Ellis');
  await canvass.organizer.api.patch(`/teams/${canvass.team.id}/members/${lead.user.id}`, {
    isLead: true,
  });
});

it('shows an over-count as "rejected – recount" as it arrives', async () => {
  const phone = await openTeamLogs(await launchApp(lead));
  await phone.findByText('No logs yet');

  await submitLog(canvass.member, canvass.building, 12);

  expect(await phone.findByText('rejected – recount')).toBeOnTheScreen();
});

it('raises the door count and accepts a log in one step', async () => {
  await submitLog(canvass.member, canvass.building, 12);
  const phone = await openTeamLogs(await launchApp(lead));

  await phone.pressButton('Raise to 12 doors and accept');

  await phone.findByText('The log now counts.');
  expect(await getCampaignTotal(lead, canvass.campaign)).toBe(12);
});

it("shows a correction, and who made it, on the author's phone", async () => {
  await submitLog(canvass.member, canvass.building, 8);
  const [leadPhone, authorPhone] = launchApps(
    await createDevice(lead),
    await createDevice(canvass.member),
  );
  await openBuilding(authorPhone, canvass.building);
  await openTeamLogs(leadPhone);

  await leadPhone.pressButton(/Maya Brooks, 8 doors/);
  await leadPhone.enterText('Doors knocked', '5');
  await leadPhone.pressButton('Save correction');

  expect(await authorPhone.findByText('5 of 10 doors knocked')).toBeOnTheScreen();
  expect(await authorPhone.findByText(/corrected by Jordan Ellis/)).toBeOnTheScreen();
});

it('removes a rejected log', async () => {
  await submitLog(canvass.member, canvass.building, 12);
  const phone = await openTeamLogs(await launchApp(lead));

  await phone.pressButton('Remove');
  await phone.pressButton('Remove log');

  expect(await phone.findByText('No logs yet')).toBeOnTheScreen();
});

it('marks a building as done', async () => {
  const phone = await launchApp(lead);
  await openBuilding(phone, canvass.building);

  await phone.pressButton('More options');
  await phone.pressButton('Mark as done');

  expect(await phone.findByText('Done')).toBeOnTheScreen();
});

it('mails an announcement to the team', async () => {
  const phone = await launchApp(lead);
  await openMyTeam(phone);
  await phone.pressButton(/^Announce/);

  await phone.enterText('Message', 'Rain: we start at 11');
  await phone.pressButton('Send announcement');

  await waitFor(async () =>
    expect(await listMails()).toContainEqual(
      expect.objectContaining({
        recipient: 'maya@example.org',
        text: expect.stringContaining('Rain: we start at 11'),
      }),
    ),
  );
});

it('opens a recount from its notice in My Team', async () => {
  const phone = await launchApp(lead);
  await openMyTeam(phone);
  await phone.findByText('Logs');
  await submitLog(canvass.member, canvass.building, 12);

  await phone.pressButton('1 log needs a recount');

  expect(await phone.findByText('rejected – recount')).toBeOnTheScreen();
});

it("clears the author's notice when a rejected log is corrected", async () => {
  const { id } = await submitLog(canvass.member, canvass.building, 12);
  const phone = await launchApp(canvass.member);
  await phone.pressTab('Door to Door');
  await phone.findByText('1 of your logs was not counted');
  await phone.findByText('Live');

  await lead.api.patch(`/door-logs/${id}`, { knocked: 8, answered: 0, notHome: 0, refused: 0 });

  await waitFor(() => expect(phone.queryByText('1 of your logs was not counted')).toBeNull());
});
