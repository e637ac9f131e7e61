const NOTIFICATION = { id: 'n1', title: 'Rally', body: 'At noon', data: { subjectId: 'e1' } };
const PRESS_EVENT = { type: 1, detail: { notification: NOTIFICATION } };

/** Loads the adapter over notifee's real JavaScript, which validates the arguments. */
function loadAdapter(platform = 'android') {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    requestPermission: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  require('../../../src/device/native/notificationTaps').registerNotificationHandlers();
  return {
    nativeModule,
    notifications: require('../../../src/device/native/notifications').notifications,
    emitEvent: event => DeviceEventEmitter.emit('app.notifee.notification-event', event),
  };
}

function flushPromises() {
  return new Promise(setImmediate);
}

it.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('maps authorizationStatus=%i to %s', async (authorizationStatus, expected) => {
  const { notifications, nativeModule } = loadAdapter('ios');
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
  expect(await notifications.requestPermission()).toBe(expected);
});

it('opens the app from an Android notification', async () => {
  const { notifications, nativeModule } = loadAdapter();
  await notifications.showNotification(NOTIFICATION);
  const [{ android }] = nativeModule.displayNotification.mock.lastCall;
  expect(android.pressAction.launchActivity).toBe('default');
});

it.each([
  ['android', 'Q&amp;A<br>&lt;b>free'],
  ['ios', 'Q&A\n<b>free'],
])('shows markup as text on %s', async (platform, expected) => {
  const { notifications, nativeModule } = loadAdapter(platform);
  const text = 'Q&A\n<b>free';
  await notifications.showNotification({ ...NOTIFICATION, title: text, body: text });
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: expected,
    body: expected,
  });
});

it('shows a notification with an empty body', async () => {
  const { notifications, nativeModule } = loadAdapter();
  await notifications.showNotification({ ...NOTIFICATION, body: '' });
  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
});

it('schedules without an exact alarm', async () => {
  const { notifications, nativeModule } = loadAdapter();
  const timestamp = Date.now() + 3_600_000;
  await notifications.scheduleNotification(NOTIFICATION, new Date(timestamp));
  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(timestamp);
  expect(trigger.alarmManager).toBeUndefined();
});

describe('subscribeToTaps', () => {
  it('reports a tap that arrived before the subscription', () => {
    const { notifications, emitEvent } = loadAdapter('ios');
    const listener = jest.fn();
    emitEvent(PRESS_EVENT);
    notifications.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  it('reports the launching tap once when it also arrives as an event', async () => {
    const { notifications, nativeModule, emitEvent } = loadAdapter();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitEvent(PRESS_EVENT);
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the launching tap only to the first subscription', async () => {
    const { notifications, nativeModule } = loadAdapter();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToTaps(listener);
    await flushPromises();
    unsubscribe();
    notifications.subscribeToTaps(listener);
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a new notification that reuses an id', async () => {
    const { notifications, emitEvent } = loadAdapter();
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitEvent(PRESS_EVENT);
    await notifications.showNotification(NOTIFICATION);
    emitEvent(PRESS_EVENT);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', () => {
    const { notifications, emitEvent } = loadAdapter();
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitEvent({ ...PRESS_EVENT, type: 0 });
    expect(listener).not.toHaveBeenCalled();
  });
});
