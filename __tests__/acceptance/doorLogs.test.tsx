import { fireEvent, waitFor } from '@testing-library/react-native';
import {
  createCanvass,
  getCampaignTotal,
  launchAtBuilding,
  launchWithPendingLog,
  logDoors,
  openBuilding,
  openMyTeam,
  submitLog,
} from '../support/campaigns';
import { createDevice, launchApps, restartApp } from '../support/phone';
import { createAccount } from '../support/server';
import { requestCode } from '../support/signIn';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

async function undoLog(phone) {
  await phone.pressButton(/^Undo: /);
  await phone.pressButton('Undo log');
}

it("check 6: five doors logged on one phone raise another phone's total by five", async () => {
  const { member, building } = await createCanvass();
  const [phoneA, phoneB] = launchApps(
    await createDevice(member),
    await createDevice(await createAccount('Dev Patel')),
  );
  await phoneB.pressTab('Door to Door');
  await phoneB.findByLabelText('0 of 100 doors, 0%');
  await openBuilding(phoneA, building);

  await logDoors(phoneA, 5);

  expect(await phoneB.findByLabelText('5 of 100 doors, 5%')).toBeOnTheScreen();
});

it('check 7: an offline log is pending, then synced and counted', async () => {
  const { phone } = await launchWithPendingLog();

  await phone.setDeviceState({ isOnline: true });

  expect(await phone.findByText('Synced')).toBeOnTheScreen();
  expect(await phone.findByText('3 of 10 doors knocked')).toBeOnTheScreen();
});

it('check 8: an over-count is refused with "exceeds doors in building"', async () => {
  const { phone, organizer, campaign, building } = await launchAtBuilding();
  await submitLog(organizer, building, 8);

  await logDoors(phone, 4);

  expect(await phone.findByRole('alert', { name: /exceeds doors in building/ })).toBeOnTheScreen();
  expect(await phone.findByText('rejected – recount')).toBeOnTheScreen();
  expect(await getCampaignTotal(organizer, campaign)).toBe(8);
});

it('asks before going back discards counted doors', async () => {
  const { phone } = await launchAtBuilding();
  await phone.pressButton('Increase Answered');

  await phone.pressButton('Back');

  expect(await phone.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('skips a building offline without logging it', async () => {
  const { phone } = await launchAtBuilding();
  await phone.setDeviceState({ isOnline: false });

  await phone.pressButton('Skip to 146 West 120 Street');

  expect(await phone.findByRole('heading', { name: '146 West 120 Street' })).toBeOnTheScreen();
});

it('warns before an over-count is logged', async () => {
  const { phone } = await launchAtBuilding();

  await phone.enterText('Doors knocked', '11');

  expect(phone.getByText(/Only 10 doors are left/)).toBeOnTheScreen();
});

it('shows pending doors beside the total, not in it', async () => {
  const { phone } = await launchWithPendingLog();

  expect(phone.getByText('0 of 10 doors knocked')).toBeOnTheScreen();
  expect(phone.getByText('3 pending')).toBeOnTheScreen();
});

it("keeps a pending log and the team's buildings through an offline restart two days later", async () => {
  const { phone } = await launchWithPendingLog();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TWO_DAYS_MS);

  const restartedPhone = await restartApp(phone);
  await openMyTeam(restartedPhone);

  expect(await restartedPhone.findByLabelText(/^142 West 120 Street.*3 pending/)).toBeOnTheScreen();
  clock.mockRestore();
});

it('counts a log once when its response is lost', async () => {
  const { phone, member, campaign } = await launchAtBuilding();
  let submissionCount = 0;
  phone.device.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.url === '/door-logs' && ++submissionCount === 1) {
      throw new Error('connection reset');
    }
    return response;
  };

  await logDoors(phone, 3);
  await waitFor(() => expect(submissionCount).toBe(2));

  expect(await getCampaignTotal(member, campaign)).toBe(3);
});

it('logs once on a double tap', async () => {
  const { phone } = await launchAtBuilding();
  await phone.setDeviceState({ isOnline: false });
  const button = phone.getByRole('button', { name: 'Log 1 door' });

  fireEvent.press(button);
  fireEvent.press(button);

  await phone.findByText('1 door logged');
  expect(phone.getAllByText('Pending')).toHaveLength(1);
});

it('stores the outcome tally, which raises the doors knocked', async () => {
  const { phone, member } = await launchAtBuilding();
  await phone.enterText('Answered', '2');
  await phone.pressButton('Increase Not home');

  await phone.pressButton('Log 3 doors');

  await phone.findByText('Synced');
  const [log] = (await member.api.get('/me/door-logs')).data.items;
  expect(log).toMatchObject({ knocked: 3, answered: 2, notHome: 1, refused: 0 });
});

it('opens the next building one tap after a log', async () => {
  const { phone } = await launchWithPendingLog();

  await phone.pressButton('Next: 146 West 120 Street');

  expect(await phone.findByRole('heading', { name: '146 West 120 Street' })).toBeOnTheScreen();
});

it('subtracts a synced log that is undone', async () => {
  const { phone } = await launchAtBuilding();
  await logDoors(phone, 3);
  await phone.findByText('3 of 10 doors knocked');

  await undoLog(phone);

  expect(await phone.findByText('0 of 10 doors knocked')).toBeOnTheScreen();
});

it('counts only the replacement of a log that was undone offline', async () => {
  const { phone } = await launchWithPendingLog();
  await undoLog(phone);
  await logDoors(phone, 9);

  await phone.setDeviceState({ isOnline: true });

  expect(await phone.findByText('9 of 10 doors knocked')).toBeOnTheScreen();
});

it('lists a log whose building was deleted as not counted', async () => {
  const { phone, organizer, building } = await launchWithPendingLog();
  await organizer.api.delete(`/buildings/${building.id}`);
  const restartedPhone = await restartApp(phone);

  await restartedPhone.setDeviceState({ isOnline: true });
  await restartedPhone.pressTab('Door to Door');
  await restartedPhone.pressButton('1 of your logs was not counted');

  expect(await restartedPhone.findByText(/· the building was deleted/)).toBeOnTheScreen();
});

it('keeps an unsent log through a revoked session, and sends it after the next sign-in', async () => {
  const { phone, member, organizer, campaign } = await launchWithPendingLog();
  await member.api.post('/auth/sign-out');
  await phone.setDeviceState({ isOnline: true });

  await phone.enterText('6-digit code', await requestCode(phone));

  await waitFor(async () => expect(await getCampaignTotal(organizer, campaign)).toBe(3));
});

it('asks before signing out with an unsent log', async () => {
  const phone = await restartApp((await launchWithPendingLog()).phone);
  await phone.pressTab('Profile');

  await phone.pressButton('Sign out');

  expect(await phone.findByText('1 log has not been sent')).toBeOnTheScreen();
});

it('does not confirm a rejected log as logged', async () => {
  const { phone } = await launchAtBuilding();

  await logDoors(phone, 12);

  expect(await phone.findByRole('heading', { name: '12 doors not counted' })).toBeOnTheScreen();
});
