import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { RefreshControl, View } from 'react-native';
import { App } from '../../App';
import { createFakeDeviceServices } from '../../dev/device/createFakeDeviceServices';
import { SESSION_USER_KEY } from '../../src/services/runtime/storageKeys';
import { apiUrl } from './server';

/** Creates a fake phone, with the session of `account` already stored if one is given. */
export async function createDevice(account?, state = {}) {
  const device = createFakeDeviceServices(state);
  if (account) {
    await device.keychain.writeToken(account.token);
    await device.storage.setItem(SESSION_USER_KEY, JSON.stringify(account.user));
  }
  return device;
}

function createPhone(device, root) {
  const queries = within(root);
  const pressControl = async (role, name) => {
    fireEvent.press(await queries.findByRole(role, { name, disabled: false }));
  };
  return {
    ...queries,
    device,
    pressButton: name => pressControl('button', name),
    pressTab: name => pressControl('tab', name),
    enterText: async (label, text) => userEvent.paste(await queries.findByLabelText(label), text),
    setDeviceState: state => act(async () => device.store.setState(state)),
    pullToRefresh: () =>
      act(() => queries.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh()),
  };
}

/** Renders the real app once per device. Each result's queries see only its own app. */
export function launchApps(...devices) {
  render(
    <View>
      {devices.map((device, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App device={device} apiUrl={apiUrl} />
        </View>
      ))}
    </View>,
  );
  return devices.map((device, index) => createPhone(device, screen.getByTestId(`phone-${index}`)));
}

export async function launchApp(account?, state = {}) {
  return launchApps(await createDevice(account, state))[0];
}

/** Quits the app and starts it again on the same device. */
export async function restartApp(phone) {
  await screen.unmountAsync();
  return launchApps(phone.device)[0];
}
