import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { AppRuntime } from '../../../src/services/runtime/AppRuntime';
import { createCanvass } from '../../support/campaigns';
import { buildEntry } from '../../support/outbox';
import { createDevice } from '../../support/phone';
import { apiUrl } from '../../support/server';

let canvass;
let device;
let runtime;
let account;

beforeEach(async () => {
  canvass = await createCanvass();
  device = await createDevice(canvass.member);
  runtime = new AppRuntime(device, apiUrl);
  await runtime.restoreSession();
  account = runtime.sessionStore.getState().account;
});

afterEach(() => {
  account.stop();
  runtime.sessionStore.getState().account?.stop();
});

it('stops the first account when the session is restored twice', async () => {
  const stopAccount = jest.spyOn(account, 'stop');

  await runtime.restoreSession();

  expect(stopAccount).toHaveBeenCalled();
});

it('cancels an open confirmation when the session expires', () => {
  runtime.overlays.askConfirmation({ title: 'Remove log?', message: '', confirmLabel: 'Remove' });

  runtime.expireSession(account);

  expect(runtime.overlays.store.getState().confirmation).toBeNull();
});

it('deletes the token at sign-out when storage cannot be listed', async () => {
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('disk I/O error'));

  await runtime.signOut(account);

  expect(await device.keychain.readToken()).toBeNull();
});

it('deletes a query whose write was in progress at sign-out', async () => {
  const setMany = device.storage.setMany.bind(device.storage);
  device.storage.setMany = values => waitForNextTurn().then(() => setMany(values));
  await account.queryClient.fetchQuery({ queryKey: ['roster'], queryFn: () => ['Maya'] });

  await runtime.signOut(account);

  await waitForNextTurn();
  expect(await device.storage.getAllKeys()).toEqual([]);
});

it('does not show a rejection that arrives after sign-out', async () => {
  device.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.url === '/door-logs') {
      await runtime.signOut(account);
    }
    return response;
  };
  await account.outbox.addEntry(buildEntry(canvass.building, 50));

  await account.outbox.flushEntries();

  expect(runtime.overlays.store.getState().toast).toBeNull();
});
