import dayjs from 'dayjs';
import { List } from '../../src/components/ui/List';
import { createStreetAction } from '../support/actions';
import { createDevice, launchApps } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const PLACE_NAME = 'Café A&B (north door)';
const DATE_ORDER = ['Far action', 'Near action'];

let device;

beforeEach(async () => {
  const organizer = await createOrganizer();
  await createStreetAction(organizer, { title: 'Near action', meetPlace: PLACE_NAME });
  await createStreetAction(organizer, {
    title: 'Far action',
    lat: 40.85,
    startsAt: dayjs().add(1, 'day').toISOString(),
  });
  device = await createDevice(await createAccount());
});

async function launchAtStreetActions() {
  const [phone] = launchApps(device);
  await phone.pressTab('Actions');
  await phone.pressTab('Street actions');
  await phone.findByText('Near action');
  return phone;
}

// The list recycles its cells, so their order in the tree is not their order on screen.
function getTitles(phone) {
  return phone
    .UNSAFE_getAllByType(List)
    .at(-1)
    .props.data.map(action => action.title);
}

it.each([
  ['ios', 'https://maps.apple.com/?daddr=40.802,-73.9497'],
  ['android', 'geo:40.802,-73.9497?q=40.802,-73.9497(Caf%C3%A9%20A%26B%20north%20door)'],
])('check 10: Directions opens the maps app at the meeting point on %s', async (platform, url) => {
  device.platform = platform;
  const phone = await launchAtStreetActions();

  await phone.pressButton(`Directions to ${PLACE_NAME}`);

  expect(device.links.openedUrls).toEqual([url]);
});

it('lists the nearest action first', async () => {
  const phone = await launchAtStreetActions();

  await phone.findByText('Nearest first');

  expect(getTitles(phone)).toEqual(['Near action', 'Far action']);
});

it.each([
  [false, '0.2 mi away'],
  [true, '0.3 km away'],
])('with usesMetricSystem=%s shows "%s"', async (usesMetricSystem, expectedText) => {
  device.locale.usesMetricSystem = () => usesMetricSystem;

  const phone = await launchAtStreetActions();

  expect(await phone.findByText(expectedText)).toBeOnTheScreen();
});

it('sorts by date when location is denied', async () => {
  device.store.setState({ allowsLocation: false });
  const phone = await launchAtStreetActions();

  await phone.findByText('Sorted by date: location is off');

  expect(getTitles(phone)).toEqual(DATE_ORDER);
});

it('sorts by date when no position is available', async () => {
  jest.spyOn(device.geolocation, 'getCurrentPoint').mockRejectedValue(new Error('timeout'));
  const phone = await launchAtStreetActions();

  await phone.findByText("Sorted by date: we couldn't find you");

  expect(getTitles(phone)).toEqual(DATE_ORDER);
});

it('sorts by date while the position is pending', async () => {
  jest.spyOn(device.geolocation, 'getCurrentPoint').mockReturnValue(new Promise(() => {}));

  const phone = await launchAtStreetActions();

  expect(phone.getByText('Sorted by date while we find you')).toBeOnTheScreen();
  expect(getTitles(phone)).toEqual(DATE_ORDER);
});

it('sorts by distance after location is allowed in Settings', async () => {
  device.store.setState({ allowsLocation: false });
  const phone = await launchAtStreetActions();

  await phone.pressButton('Open Settings');
  await phone.setDeviceState({ isForeground: false, allowsLocation: true });
  await phone.setDeviceState({ isForeground: true });

  expect(await phone.findByText('Nearest first')).toBeOnTheScreen();
});

it('requests no location before street actions are opened', async () => {
  const requestPermission = jest.spyOn(device.geolocation, 'requestPermission');
  const [phone] = launchApps(device);

  await phone.pressTab('Actions');
  await phone.findByText('No petitions yet');

  expect(requestPermission).not.toHaveBeenCalled();
});

it('sends the position in no request', async () => {
  const interceptRequest = jest.spyOn(device.network, 'interceptRequest');
  const phone = await launchAtStreetActions();
  await phone.findByText('Nearest first');

  await phone.pullToRefresh();

  const requests = interceptRequest.mock.calls.map(([{ url, params, data }]) => [
    url,
    params,
    data,
  ]);
  expect(JSON.stringify(requests)).not.toContain(String(device.geolocation.point.lat));
});
