import { randomUUID } from 'node:crypto';
import { AppRuntime } from '../../../src/services/runtime/AppRuntime';
import { getOutboxKey } from '../../../src/services/runtime/storageKeys';
import { createBuilding, createCanvass, getCampaignTotal } from '../../support/campaigns';
import { buildEntry } from '../../support/outbox';
import { createDevice } from '../../support/phone';
import { apiUrl } from '../../support/server';

let canvass;
let device;
let runtime;

/** Starts the app's services on an outbox that was stored in the given format version. */
async function restoreOutbox(entries, version = 1) {
  const text = JSON.stringify({ version, entries, rejections: [] });
  await device.storage.setItem(getOutboxKey(canvass.member.user.id), text);
  await runtime.restoreSession();
  return runtime.sessionStore.getState().account?.outbox;
}

beforeEach(async () => {
  canvass = await createCanvass();
  device = await createDevice(canvass.member);
  runtime = new AppRuntime(device, apiUrl);
});

afterEach(() => runtime.sessionStore.getState().account?.stop());

it('sends every kind of entry of format version 1, in order', async () => {
  const undoneEntry = buildEntry(canvass.building, 8);
  const outbox = await restoreOutbox([
    undoneEntry,
    { kind: 'undo', logId: undoneEntry.log.id, buildingId: canvass.building.id },
    { kind: 'like', postId: randomUUID(), isLiked: true },
    buildEntry(canvass.building, 5),
  ]);

  await outbox.flushEntries();

  expect(await getCampaignTotal(canvass.member, canvass.campaign)).toBe(5);
});

it('refuses to open an outbox of an unknown format version', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await restoreOutbox([buildEntry(canvass.building, 1)], 99);

  expect(runtime.sessionStore.getState().status).toBe('failed');
});

it('sends consecutive logs in batches of at most 100', async () => {
  const building = await createBuilding(canvass.organizer, canvass.team, 150, { doorCount: 200 });
  const batchSizes = [];
  device.network.interceptRequest = (request, sendRequest) => {
    if (request.url === '/door-logs') {
      batchSizes.push(JSON.parse(request.data).logs.length);
    }
    return sendRequest();
  };
  const outbox = await restoreOutbox(Array.from({ length: 130 }, () => buildEntry(building, 1)));

  await outbox.flushEntries();

  expect(batchSizes).toEqual([100, 30]);
});

it('sends the entries that follow a rejected log', async () => {
  const outbox = await restoreOutbox([
    buildEntry(canvass.building, 11),
    buildEntry(canvass.building, 2),
  ]);

  await outbox.flushEntries();

  expect(await getCampaignTotal(canvass.member, canvass.campaign)).toBe(2);
});

it.each([429, 503])('keeps a log that was answered with %i', async status => {
  device.network.interceptRequest = async () => ({
    status,
    headers: { 'content-type': 'application/json' },
    data: { code: 'unavailable', detail: '' },
  });
  const outbox = await restoreOutbox([buildEntry(canvass.building, 1)]);

  await expect(outbox.flushEntries()).rejects.toThrow(`status=${status}`);

  expect(outbox.store.getState().entries).toHaveLength(1);
});

it('counts a log that fits only because an earlier one was undone after it', async () => {
  device.store.setState({ isOnline: false });
  const mistake = buildEntry(canvass.building, 9);
  const outbox = await restoreOutbox([mistake, buildEntry(canvass.building, 6)]);
  await outbox.addEntry({ kind: 'undo', logId: mistake.log.id, buildingId: canvass.building.id });
  await expect(outbox.flushEntries()).rejects.toThrow('network is off');
  device.store.setState({ isOnline: true });

  await outbox.flushEntries();

  expect(await getCampaignTotal(canvass.member, canvass.campaign)).toBe(6);
});

it('sends the logs around one that the server cannot parse', async () => {
  const outbox = await restoreOutbox([
    buildEntry(canvass.building, 1),
    buildEntry({ id: 'not a UUID' }, 4),
    buildEntry(canvass.building, 2),
  ]);

  await outbox.flushEntries();

  expect(await getCampaignTotal(canvass.member, canvass.campaign)).toBe(3);
});

describe('a log that was undone before it was sent', () => {
  async function sendUndoneEntry(entry) {
    const { id: logId, buildingId } = entry.log;
    const outbox = await restoreOutbox([entry, { kind: 'undo', logId, buildingId }]);
    await outbox.flushEntries();
    return outbox;
  }

  it('is not reported as an over-count', async () => {
    await sendUndoneEntry(buildEntry(canvass.building, 50));

    expect(runtime.overlays.store.getState().toast).toBeNull();
  });

  it('is not kept as a rejection when its building was deleted', async () => {
    const outbox = await sendUndoneEntry(buildEntry({ id: randomUUID() }, 1));

    expect(outbox.store.getState().rejections).toEqual([]);
  });
});

it('removes an undone log from the stored history before its undo leaves the outbox', async () => {
  const entry = buildEntry(canvass.building, 2);
  const { id: logId, buildingId } = entry.log;
  const outbox = await restoreOutbox([entry, { kind: 'undo', logId, buildingId }]);

  await outbox.flushEntries();

  expect([...device.storage.values.values()].join()).not.toContain(logId);
});
