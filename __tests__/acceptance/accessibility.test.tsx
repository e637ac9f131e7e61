import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { themes } from '../../src/constants/theme';
import {
  createCanvass,
  launchAtBuilding,
  logDoors,
  openCampaign,
  submitLog,
} from '../support/campaigns';
import { createEvent, createPost } from '../support/feed';
import { createDevice, launchApp, launchApps } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

function getBackgroundColor(element) {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? getBackgroundColor(element.parent)
  );
}

async function launchInDarkMode() {
  return launchApp(await createAccount(), { scheme: 'dark' });
}

it.each([
  ['For You', 'stoopside'],
  ['Events', 'No events yet'],
  ['Door to Door', 'No open campaigns'],
  ['Actions', 'No petitions yet'],
  ['Profile', 'Maya Brooks'],
])('check 12: %s has the dark theme when the system is dark', async (tabName, headingText) => {
  const phone = await launchInDarkMode();

  await phone.pressTab(tabName);

  const heading = await phone.findByText(headingText);
  expect(heading).toHaveStyle({ color: themes.dark.colors.text });
  expect(getBackgroundColor(heading)).toBe(themes.dark.colors.background);
});

it("check 12: a screen reader reads the like button's label and state", async () => {
  await createPost(await createOrganizer());
  const phone = await launchInDarkMode();

  await phone.pressButton('Like Heat bill, 0 likes');

  expect(await phone.findByRole('button', { name: 'Like Heat bill, 1 like' })).toBeSelected();
});

it("check 12: a screen reader reads the RSVP button's label and state", async () => {
  await createEvent(await createOrganizer());
  const phone = await launchInDarkMode();
  await phone.pressTab('Events');

  await phone.pressButton('RSVP to Rally');

  expect(await phone.findByRole('button', { name: 'Going to Rally' })).toBeSelected();
});

it("announces a field's error", async () => {
  const phone = await launchApp();
  await phone.enterText('Email', 'maya');

  await phone.pressButton('Send me a code');

  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith('Enter an email address, like you@example.org.'),
  );
});

it('announces a saved log', async () => {
  const { phone } = await launchAtBuilding();

  await logDoors(phone, 3);

  await waitFor(() => expect(announce).toHaveBeenCalledWith('3 doors logged'));
});

it('announces that a screen could not be loaded', async () => {
  await launchApp(await createAccount(), { isOnline: false });

  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^Couldn't load this/)),
  );
});

it('does not announce a change of the live count', async () => {
  const { organizer, building, member } = await createCanvass();
  const phone = await launchApp(member);
  await openCampaign(phone);
  await phone.findByLabelText('West 120 Street, 0 of 20 doors');

  await submitLog(organizer, building, 4);

  await phone.findByLabelText('4 of 100 doors, 4%');
  expect(announce).not.toHaveBeenCalled();
});

it('logs doors from the street list on a phone without a map', async () => {
  const device = await createDevice((await createCanvass()).member);
  const [phone] = launchApps({ ...device, MapView: null });
  await openCampaign(phone);
  await phone.pressButton(/^West 120 Street/);
  await phone.pressButton(/^142 West 120 Street/);

  await logDoors(phone, 3);

  expect(await phone.findByText('Synced')).toBeOnTheScreen();
});
