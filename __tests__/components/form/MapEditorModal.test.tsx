import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { createFakeDeviceServices } from '../../../dev/device/createFakeDeviceServices';
import { MapEditorModal } from '../../../src/components/form/MapEditorModal';
import { RuntimeContext } from '../../../src/contexts/RuntimeContext';
import { AppRuntime } from '../../../src/services/runtime/AppRuntime';
import { apiUrl } from '../../support/server';

it("shows a toast inside the modal's own window on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const runtime = new AppRuntime(createFakeDeviceServices({}), apiUrl);
  render(
    <RuntimeContext value={runtime}>
      <NavigationContainer>
        <MapEditorModal title="Set the pin" hint="Tap the map." />
      </NavigationContainer>
    </RuntimeContext>,
  );

  await act(async () => runtime.overlays.showToast('Log not counted', 'danger'));

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByRole('alert', { name: 'Log not counted' })).toBeOnTheScreen();
});
