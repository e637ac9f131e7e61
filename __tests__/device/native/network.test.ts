import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { network } from '../../../src/device/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("turns off the library's third-party reachability check", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

it('refreshes the state when the app returns to the foreground', () => {
  network.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
