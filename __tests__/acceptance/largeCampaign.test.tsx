import { waitFor } from '@testing-library/react-native';
import { createCampaign, openCampaign } from '../support/campaigns';
import { launchApp, restartApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const STREET_COUNT = 3;
const BUILDINGS_PER_STREET = 1200;
const FIRST_PAGE_SIZE = 2000;

let phone;

function buildAddressFile() {
  const rows = Array.from({ length: STREET_COUNT * BUILDINGS_PER_STREET }, (_, index) => {
    const streetNumber = (index % STREET_COUNT) + 1;
    const houseNumber = Math.floor(index / STREET_COUNT) + 1;
    const position = `${40.8 + streetNumber / 1000},${-73.96 + houseNumber / 100_000}`;
    return `Street ${streetNumber},${houseNumber},${position},5`;
  });
  return new File([['street,house_number,latitude,longitude,doors', ...rows].join('\n')], 'a.csv');
}

function waitForMappedCount(expectedCount) {
  return waitFor(() => {
    const counts = phone.getAllByTestId('marker').map(marker => {
      const [, count = '1'] = /^([\d,]+) buildings/.exec(marker.props.accessibilityLabel) ?? [];
      return Number(count.replace(',', ''));
    });
    expect(counts.reduce((sum, count) => sum + count)).toBe(expectedCount);
  });
}

function stallRequests(shouldStall) {
  phone.device.network.interceptRequest = (request, sendRequest) =>
    shouldStall(request) ? new Promise(() => {}) : sendRequest();
}

async function restartAfterDownload() {
  await openCampaign(phone);
  await waitForMappedCount(STREET_COUNT * BUILDINGS_PER_STREET);
  await phone.setDeviceState({ isOnline: false });
  phone = await restartApp(phone);
}

beforeEach(async () => {
  const organizer = await createOrganizer();
  const campaign = await createCampaign(organizer);
  const form = new FormData();
  form.append('file', buildAddressFile());
  await organizer.api.post(`/campaigns/${campaign.id}/building-imports`, form, {
    adapter: 'fetch',
  });
  phone = await launchApp(await createAccount());
});

it('maps every building after an offline restart', async () => {
  await restartAfterDownload();

  await openCampaign(phone);

  await waitForMappedCount(STREET_COUNT * BUILDINGS_PER_STREET);
});

it('opens a street after an offline restart', async () => {
  await restartAfterDownload();
  await openCampaign(phone);

  await phone.pressButton(/^Street 2,/);

  expect(await phone.findByRole('button', { name: /^1 Street 2/ })).toBeOnTheScreen();
});

it('maps the stored buildings while their refetch is pending', async () => {
  await restartAfterDownload();
  stallRequests(request => /\/(buildings|building-changes)$/.test(request.url));
  await phone.setDeviceState({ isOnline: true });

  await openCampaign(phone);

  await waitForMappedCount(STREET_COUNT * BUILDINGS_PER_STREET);
});

describe('while the second page is pending', () => {
  beforeEach(async () => {
    stallRequests(request => request.url.endsWith('/buildings') && request.params.cursor);
    await openCampaign(phone);
  });

  it('maps the first page', async () => {
    await waitForMappedCount(FIRST_PAGE_SIZE);
  });

  it('opens a street', async () => {
    await phone.pressButton(/^Street 2,/);

    expect(await phone.findByRole('button', { name: /^1 Street 2/ })).toBeOnTheScreen();
  });
});
