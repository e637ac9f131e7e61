import { act } from '@testing-library/react-native';
import { FakeMapView } from '../../dev/device/fakeComponents';
import { launchApp } from './phone';

/** Opens Organizer tools, then presses each of `buttonNames`. */
export async function launchOrganizerTools(organizer, ...buttonNames) {
  const phone = await launchApp(organizer);
  await phone.pressTab('Profile');
  for (const name of ['Organizer tools', ...buttonNames]) {
    await phone.pressButton(name);
  }
  return phone;
}

export function launchCampaignTools(organizer, ...buttonNames) {
  return launchOrganizerTools(organizer, /^Campaigns/, /^Warm Homes/, ...buttonNames);
}

export async function enterFields(phone, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await phone.enterText(label, text);
  }
}

export async function saveForm(phone, buttonName = 'Save changes') {
  await phone.pressButton(buttonName);
  await phone.findByRole('alert', { name: 'Saved.' });
}

export function getEditorMap(phone) {
  return phone.UNSAFE_getAllByType(FakeMapView).find(map => map.props.isInteractive).props;
}

export async function tapMap(phone, ...positions) {
  for (const [lat, lng] of positions) {
    await act(async () => getEditorMap(phone).onPress({ lat, lng }));
  }
}

export async function listRecords(account, path) {
  return (await account.api.get(path)).data.items;
}
