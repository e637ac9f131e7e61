import { fireEvent, within } from '@testing-library/react-native';
import { createBuilding, createCanvass, openMyTeam, submitLog } from '../support/campaigns';
import { launchApp, restartApp } from '../support/phone';

async function pickSecondOfTwoSections(phone) {
  await phone.pressButton(/^Pick your section/);
  await phone.pressButton('Increase Sections');
  await phone.pressButton('Increase Your section');
  await phone.findByText('Section 2 of 2');
}

/** FlashList positions recycled rows by their index, not by their order in the tree. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

async function listHouseNumbers(phone) {
  const titles = await phone.findAllByText(/^\d+ West 120 Street$/);
  return titles
    .sort((a, b) => getRowIndex(a) - getRowIndex(b))
    .map(title => parseInt(title.props.children, 10));
}

async function openTeamWithDistantFirstNumber() {
  const { organizer, team, member } = await createCanvass();
  await createBuilding(organizer, team, 2, { lng: -73.96 });
  const phone = await launchApp(member);
  await openMyTeam(phone);
  return phone;
}

it('lists the buildings in walk order', async () => {
  expect(await listHouseNumbers(await openTeamWithDistantFirstNumber())).toEqual([142, 146, 2]);
});

it('switches to address order', async () => {
  const phone = await openTeamWithDistantFirstNumber();

  fireEvent.press(await phone.findByRole('switch', { name: 'Sort by address' }));

  expect(await listHouseNumbers(phone)).toEqual([2, 142, 146]);
});

it('keeps a section that was picked offline across a restart', async () => {
  const phone = await launchApp((await createCanvass()).member);
  await openMyTeam(phone);
  await phone.findByText('Next: 142 West 120 Street');
  await phone.setDeviceState({ isOnline: false });
  await pickSecondOfTwoSections(phone);

  const restartedPhone = await restartApp(phone);
  await openMyTeam(restartedPhone);

  expect(await restartedPhone.findByText('Next: 146 West 120 Street')).toBeOnTheScreen();
});

it('says when the section is covered but the walk is not', async () => {
  const { member, secondBuilding } = await createCanvass();
  await submitLog(member, secondBuilding, 10);
  const phone = await launchApp(member);
  await openMyTeam(phone);

  await pickSecondOfTwoSections(phone);

  expect(await phone.findByText(/^Your section is covered/)).toBeOnTheScreen();
});

it('opens a building from the map of the walk', async () => {
  const phone = await launchApp((await createCanvass()).member);
  await openMyTeam(phone);
  await phone.pressButton('Map of the walk');

  fireEvent.press(await phone.findByLabelText('146 West 120 Street, To do'));

  expect(await phone.findByRole('heading', { name: '146 West 120 Street' })).toBeOnTheScreen();
});

it('highlights the next building on the map of the walk', async () => {
  const { member, building } = await createCanvass();
  await submitLog(member, building, 10);
  const phone = await launchApp(member);
  await openMyTeam(phone);

  await phone.pressButton('Map of the walk');

  const map = within(await phone.findByLabelText(/^Map of the buildings/));
  expect(map.getByLabelText('Next: 146 West 120 Street')).toBeOnTheScreen();
});
