import { createBuilding, createCanvass, openCampaign, submitLog } from '../support/campaigns';
import { launchApp, restartApp } from '../support/phone';

let canvass;
let phone;
let requestedUrls;

const countDownloads = () =>
  requestedUrls.filter(url => url.endsWith(`/campaigns/${canvass.campaign.id}/buildings`)).length;

async function reconnectToCampaign() {
  await phone.setDeviceState({ isOnline: true });
  await openCampaign(phone);
}

beforeEach(async () => {
  canvass = await createCanvass();
  phone = await launchApp(canvass.member);
  await openCampaign(phone);
  await phone.findByLabelText('2 buildings, 0 done, 0 started');
  await phone.setDeviceState({ isOnline: false });
  phone = await restartApp(phone);
  requestedUrls = [];
  phone.device.network.interceptRequest = (request, sendRequest) => {
    requestedUrls.push(request.url);
    return sendRequest();
  };
});

it('maps a log made while offline without downloading every building', async () => {
  await submitLog(canvass.organizer, canvass.building, 10);

  await reconnectToCampaign();

  expect(await phone.findByLabelText('2 buildings, 1 done, 0 started')).toBeOnTheScreen();
  expect(countDownloads()).toBe(0);
});

it('maps a building that was added while offline', async () => {
  await createBuilding(canvass.organizer, canvass.team, 144);

  await reconnectToCampaign();

  expect(await phone.findByLabelText('3 buildings, 0 done, 0 started')).toBeOnTheScreen();
});

it('lists a building that replaced another while offline', async () => {
  await canvass.organizer.api.delete(`/buildings/${canvass.building.id}`);
  await createBuilding(canvass.organizer, canvass.team, 144);

  await reconnectToCampaign();
  await phone.pressButton(/^West 120 Street/);

  expect(await phone.findByRole('button', { name: /^144 West/ })).toBeOnTheScreen();
  expect(phone.queryByRole('button', { name: /^142 West/ })).toBeNull();
});
