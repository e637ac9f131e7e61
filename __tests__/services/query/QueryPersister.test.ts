import { hashKey } from '@tanstack/react-query';
import { FakeStorage } from '../../../dev/device/FakeStorage';
import { buildingKeys } from '../../../src/services/query/campaignKeys';
import { createQueryClient } from '../../../src/services/query/queryClient';
import { MAX_ENTRY_COUNT, QueryPersister } from '../../../src/services/query/QueryPersister';

const KEY_PREFIX = 'query/';
const BUILDINGS_KEY = buildingKeys.ofCampaign('campaign');
const ENTRY_KEY = KEY_PREFIX + hashKey(BUILDINGS_KEY);
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

let storage;
let stopPersisters;

async function launchPersister() {
  const queryClient = createQueryClient(jest.fn());
  const persister = new QueryPersister(queryClient, storage, KEY_PREFIX);
  await persister.restoreQueries();
  stopPersisters.push(persister.start());
  return { queryClient, persister };
}

function buildBuildings(count) {
  return Array.from({ length: count }, (_, index) => ({ id: index, address: 'a'.repeat(300) }));
}

/** Resolves to the stored list, which is read after the write of the fetch. */
async function fetchBuildings({ queryClient, persister }, buildings) {
  await queryClient.fetchQuery({ queryKey: BUILDINGS_KEY, queryFn: () => buildings });
  return persister.readChunkedList(BUILDINGS_KEY);
}

/** The format that stored a campaign's buildings in the entry itself. */
function storeInlineEntry(queryKey, data, updatedAt = 1) {
  const text = JSON.stringify({ version: 1, queryKey, data, updatedAt });
  storage.values.set(KEY_PREFIX + hashKey(queryKey), text);
}

beforeEach(() => {
  storage = new FakeStorage();
  stopPersisters = [];
});

afterEach(() => {
  stopPersisters.forEach(stopPersister => stopPersister());
  jest.restoreAllMocks();
});

it('reads 25,000 buildings after a restart', async () => {
  const buildings = buildBuildings(25_000);
  await fetchBuildings(await launchPersister(), buildings);

  const { persister } = await launchPersister();

  expect((await persister.readChunkedList(BUILDINGS_KEY)).items).toEqual(buildings);
});

it("keeps every value below Android's limit", async () => {
  await fetchBuildings(await launchPersister(), buildBuildings(25_000));

  const sizes = [...storage.values.values()].map(text => Buffer.byteLength(text));

  expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('reads no chunk at launch', async () => {
  await fetchBuildings(await launchPersister(), buildBuildings(3000));
  const getMany = jest.spyOn(storage, 'getMany');

  await launchPersister();

  expect(getMany.mock.calls).toEqual([[[ENTRY_KEY]]]);
});

it('reads a list that became shorter without its previous chunks', async () => {
  const app = await launchPersister();
  await fetchBuildings(app, buildBuildings(3000));

  const storedList = await fetchBuildings(app, buildBuildings(5));

  expect(storedList.items).toHaveLength(5);
});

it('deletes unused chunks at launch', async () => {
  const app = await launchPersister();
  await fetchBuildings(app, buildBuildings(3000));
  await fetchBuildings(app, buildBuildings(5));

  await launchPersister();

  expect(await storage.getAllKeys()).toEqual([ENTRY_KEY, `${ENTRY_KEY}/chunk/0`]);
});

it('discards a list that lacks a chunk', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await launchPersister();
  await fetchBuildings(app, buildBuildings(3000));

  storage.values.delete(`${ENTRY_KEY}/chunk/1`);

  expect(await app.persister.readChunkedList(BUILDINGS_KEY)).toBeNull();
});

it('keeps the previous list when a write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await launchPersister();
  await fetchBuildings(app, buildBuildings(5));
  storage.isFull = true;

  const storedList = await fetchBuildings(app, buildBuildings(3000));

  expect(storedList.items).toHaveLength(5);
});

it('restores buildings that were stored without chunks', async () => {
  storeInlineEntry(BUILDINGS_KEY, buildBuildings(2));

  const { queryClient } = await launchPersister();

  expect(queryClient.getQueryData(BUILDINGS_KEY)).toEqual(buildBuildings(2));
});

it('does not store a live change to restored buildings that no screen has opened', async () => {
  storeInlineEntry(BUILDINGS_KEY, buildBuildings(2));
  const { queryClient, persister } = await launchPersister();
  const setMany = jest.spyOn(storage, 'setMany');

  queryClient.setQueryData(BUILDINGS_KEY, buildBuildings(1));
  await persister.flushChanges();

  expect(setMany).not.toHaveBeenCalled();
});

it('deletes the oldest entry above the limit, with its chunks', async () => {
  await fetchBuildings(await launchPersister(), buildBuildings(3000));
  for (let index = 0; index < MAX_ENTRY_COUNT; index++) {
    storeInlineEntry(['post', index], {}, Date.now() + 1000);
  }

  await launchPersister();

  expect((await storage.getAllKeys()).filter(key => key.startsWith(ENTRY_KEY))).toEqual([]);
});
