import { Appearance, AppState, Linking } from 'react-native';
import { appearance, appFocus, links } from '../../../src/device/native/system';

it.each([
  ['active', true],
  ['background', false],
])('reports the app state %s as isForeground=%s', (state, expected) => {
  const listener = jest.fn();
  appFocus.subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState(state);
  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('applies the scheme override %p as %p', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  appearance.overrideScheme(scheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

describe('links', () => {
  it('reports the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue('stoopside://posts/1');
    expect(await new Promise(links.subscribe)).toBe('stoopside://posts/1');
  });

  it('reports a URL that arrives while the app runs', () => {
    Linking.getInitialURL.mockResolvedValue(null);
    const listener = jest.fn();
    links.subscribe(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    emitUrl({ url: 'stoopside://posts/2' });
    expect(listener).toHaveBeenCalledWith('stoopside://posts/2');
  });
});
