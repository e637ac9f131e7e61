import Supercluster from 'supercluster';
import { ProgressRow } from '../../src/components/campaigns/ProgressRow';
import { createBuilding, createCanvass, openCampaign, submitLog } from '../support/campaigns';
import { launchApp } from '../support/phone';

jest.mock('../../src/components/campaigns/ProgressRow', () => ({
  ProgressRow: jest.fn(
    jest.requireActual('../../src/components/campaigns/ProgressRow').ProgressRow,
  ),
}));

let canvass;
let phone;

async function receiveLog(building, expectedTotal) {
  await submitLog(canvass.organizer, building, 10);
  await phone.findByLabelText(`West 120 Street, ${expectedTotal} of 20 doors`);
  await phone.findByLabelText(`3 buildings, ${expectedTotal / 10} done, 0 started`);
}

beforeEach(async () => {
  canvass = await createCanvass();
  await createBuilding(canvass.organizer, canvass.team, 144, { streetName: 'Lenox Avenue' });
  phone = await launchApp(canvass.member);
  await openCampaign(phone);
  await phone.findByText('Live');
  await phone.pullToRefresh();
  await receiveLog(canvass.building, 10);
});

it('re-renders only the row of the changed street', async () => {
  ProgressRow.mockClear();

  await receiveLog(canvass.secondBuilding, 20);

  expect(new Set(ProgressRow.mock.calls.map(([props]) => props.name))).toEqual(
    new Set(['West 120 Street']),
  );
});

it('keeps the cluster index', async () => {
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load').mockClear();

  await receiveLog(canvass.secondBuilding, 20);

  expect(loadIndex).not.toHaveBeenCalled();
});

it("stores the changed streets, and not the campaign's buildings", async () => {
  const setMany = jest.spyOn(phone.device.storage, 'setMany');
  const getWrittenKeys = () => setMany.mock.calls.flatMap(([values]) => Object.keys(values)).join();

  await receiveLog(canvass.secondBuilding, 20);
  await phone.setDeviceState({ isForeground: false });

  expect(getWrittenKeys()).toContain('"streets"');
  expect(getWrittenKeys()).not.toContain('"buildings","list","campaign"');
});

it('reuses the cluster index when the campaign is opened again', async () => {
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load').mockClear();
  await phone.pressButton('Back');

  await phone.pressButton(/^Warm Homes/);

  await phone.findByLabelText('3 buildings, 1 done, 0 started');
  expect(loadIndex).not.toHaveBeenCalled();
});
