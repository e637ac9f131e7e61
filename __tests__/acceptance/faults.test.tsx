import {
  createCanvass,
  launchAtBuilding,
  launchWithPendingLog,
  logDoors,
  openCampaign,
} from '../support/campaigns';
import { launchApp, restartApp } from '../support/phone';

const PORTAL_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: '<h1>Wi-Fi</h1>',
};
const SERVER_ERROR = { status: 502, headers: {}, data: '' };

it('keeps the outbox when the cache is damaged', async () => {
  const { phone } = await launchWithPendingLog();
  const { values } = phone.device.storage;
  [...values.keys()]
    .filter(key => key.includes('/query/'))
    .forEach(key => values.set(key, '{"ver'));

  const restartedPhone = await restartApp(phone);
  await restartedPhone.setDeviceState({ isOnline: true });
  await restartedPhone.pressTab('Door to Door');

  expect(await restartedPhone.findByLabelText('3 of 100 doors, 3%')).toBeOnTheScreen();
});

it('does not show a log as saved when the write fails', async () => {
  const { phone } = await launchAtBuilding();
  await phone.setDeviceState({ isOnline: false });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.device.storage.isFull = true;

  await logDoors(phone, 3);

  expect(await phone.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(phone.queryByText('Pending')).toBeNull();
});

it("treats a captive portal's page as offline and keeps the log pending", async () => {
  const { phone } = await launchAtBuilding();
  phone.device.network.interceptRequest = async () => PORTAL_PAGE;

  await logDoors(phone, 3);

  expect(await phone.findByText('Offline')).toBeOnTheScreen();
  expect(phone.getByText('Pending')).toBeOnTheScreen();
});

it('sends a pending log by itself once the server recovers', async () => {
  const { phone } = await launchAtBuilding();
  phone.device.network.interceptRequest = async () => SERVER_ERROR;
  await logDoors(phone, 3);
  await phone.findByText('Offline');

  phone.device.network.interceptRequest = (_request, sendRequest) => sendRequest();

  expect(await phone.findByText('Synced')).toBeOnTheScreen();
});

it('opens a new socket on return to the foreground', async () => {
  const { phone } = await launchAtBuilding();
  await phone.setDeviceState({ isForeground: false });
  const openSocket = jest.spyOn(phone.device.network, 'openSocket');

  await phone.setDeviceState({ isForeground: true });

  expect(openSocket).toHaveBeenCalledTimes(1);
});

it('offers a restart after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launchApp((await createCanvass()).member);
  phone.device.MapView = () => {
    throw new Error('map failed to render');
  };
  await openCampaign(phone);

  await phone.pressButton('Restart Stoopside');

  expect(await phone.findByRole('tab', { name: 'For You', selected: true })).toBeOnTheScreen();
});

it('does not show doors as both counted and pending while responses are lost', async () => {
  const { phone } = await launchAtBuilding();
  phone.device.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    return request.url === '/door-logs' ? SERVER_ERROR : response;
  };

  await logDoors(phone, 3);

  await phone.findByText('Synced');
  expect(phone.queryByText('3 pending')).toBeNull();
});
