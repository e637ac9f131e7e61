import { createCanvass, openMyTeam, submitLog } from '../support/campaigns';
import { launchApp } from '../support/phone';
import { openCampaignMenuItem } from '../support/planning';

async function openResults(organizer) {
  const phone = await launchApp(organizer);
  await openCampaignMenuItem(phone, 'Results');
  return phone;
}

it("updates a team's progress live", async () => {
  const { organizer, member, building } = await createCanvass();
  const phone = await openResults(organizer);
  await phone.findByLabelText('Team 1, 0 of 20 doors');

  await submitLog(member, building, 4);

  expect(await phone.findByLabelText('Team 1, 4 of 20 doors')).toBeOnTheScreen();
});

it('gives the charts text alternatives', async () => {
  const { organizer, member, building } = await createCanvass();
  await submitLog(member, building, 4, { answered: 3, refused: 1 });

  const phone = await openResults(organizer);

  expect(await phone.findByLabelText(/: 0; Today: 4$/)).toBeOnTheScreen();
  expect(phone.getByText('75% answered')).toBeOnTheScreen();
});

it('opens the recounts from their notice', async () => {
  const { organizer, member, building } = await createCanvass();
  await submitLog(member, building, 11);
  const phone = await openResults(organizer);

  await phone.pressButton('1 log needs a recount');

  expect(await phone.findByText('Raise to 11 doors and accept')).toBeOnTheScreen();
});

it('saves the buildings with their tallies as a file', async () => {
  const { organizer, member, building } = await createCanvass();
  await submitLog(member, building, 4, { answered: 3 });
  const phone = await openResults(organizer);

  await phone.pressButton('Export');

  await phone.findByText('Saved buildings-warm-homes.csv');
  expect(phone.device.files.exportedTexts.get('buildings-warm-homes.csv')).toContain(
    ',10,4,3,0,0,started,',
  );
});

it("shows a lead their team's results", async () => {
  const { organizer, team, member } = await createCanvass();
  await organizer.api.patch(`/teams/${team.id}/members/${member.user.id}`, { isLead: true });
  const phone = await launchApp(member);
  await openMyTeam(phone);

  await phone.pressButton('Results');

  expect(await phone.findByText('Team 1 results')).toBeOnTheScreen();
});

it('offers no results to a member who is not a lead', async () => {
  const phone = await launchApp((await createCanvass()).member);

  await openMyTeam(phone);

  await phone.findByRole('button', { name: /^Next/ });
  expect(phone.queryByRole('button', { name: 'Results' })).toBeNull();
});
