import { once } from 'node:events';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { WebSocketServer } from 'ws';
import {
  HEARTBEAT_INTERVAL_MS,
  LiveClient,
  POLL_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from '../../../src/services/live/LiveClient';

const TOTAL_FRAME = { type: 'total', campaignId: 'campaign', doorsKnocked: 5, streets: [] };

let server;
let client;
let options;
let serverFrames;
let clientFrames;

/** Polls on the real event loop, because the timers are fake. */
async function waitUntil(condition) {
  while (!condition()) {
    await waitForNextTurn();
  }
}

async function closeServerSockets(code?) {
  server.clients.forEach(socket => socket.close(code));
  await waitUntil(() => !client.store.getState().isConnected);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  serverFrames = [];
  clientFrames = [];
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', socket =>
    socket.on('message', message => {
      const frame = JSON.parse(message);
      serverFrames.push(frame);
      if (frame.type === 'subscribe') {
        socket.send(JSON.stringify(TOTAL_FRAME));
      }
    }),
  );
  await once(server, 'listening');
  options = {
    token: 'token',
    openSocket: jest.fn(() => new WebSocket(`ws://127.0.0.1:${server.address().port}`)),
    onRefetch: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  client = new LiveClient(options);
  client.addFrameListener(frame => clientFrames.push(frame));
  client.subscribeToCampaign('campaign');
  client.connect();
  await waitUntil(() => clientFrames.length === 1);
  options.onRefetch.mockClear();
});

afterEach(async () => {
  client.disconnect();
  jest.useRealTimers();
  server.close();
  await once(server, 'close');
});

it('authenticates before it subscribes', () => {
  expect(serverFrames.slice(0, 2)).toEqual([
    { type: 'auth', token: 'token' },
    { type: 'subscribe', campaignId: 'campaign' },
  ]);
});

it('passes a total frame to its listeners', () => {
  expect(clientFrames).toEqual([TOTAL_FRAME]);
});

it('resubscribes and refetches after the socket drops', async () => {
  await closeServerSockets();

  jest.advanceTimersByTime(500);

  await waitUntil(() => clientFrames.length === 2);
  expect(options.onRefetch).toHaveBeenCalledTimes(1);
});

it('refetches every 30 seconds while the socket is down', async () => {
  await closeServerSockets();

  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  expect(options.onRefetch).toHaveBeenCalledTimes(2);
});

it('replaces a socket that does not answer a ping', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 500);

  expect(options.openSocket).toHaveBeenCalledTimes(2);
});

it('reports a revoked session', async () => {
  await closeServerSockets(4401);

  expect(options.onUnauthenticated).toHaveBeenCalledTimes(1);
});

it('stays subscribed while one of two subscribers remains', async () => {
  const unsubscribe = client.subscribeToCampaign('campaign');

  unsubscribe();

  client.subscribeToCampaign('other');
  await waitUntil(() => clientFrames.length === 2);
  expect(serverFrames.map(frame => frame.type)).not.toContain('unsubscribe');
});
