import type { DeviceServices } from '../../src/device/DeviceServices';
import {
  createDeviceStore,
  type DeviceState,
  type DeviceStore,
  subscribeToSwitch,
} from './deviceState';
import { FakeCalendar } from './FakeCalendar';
import { FakeDatePicker, FakeMapView, FakePdfView } from './fakeComponents';
import { FakeFiles } from './FakeFiles';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeLinks } from './FakeLinks';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePickers } from './FakePickers';
import { FakeSharing } from './FakeSharing';
import { FakeKeychain, FakeStorage } from './FakeStorage';

export interface FakeDeviceServices extends DeviceServices {
  store: DeviceStore;
  storage: FakeStorage;
  network: FakeNetwork;
  calendar: FakeCalendar;
  geolocation: FakeGeolocation;
  notifications: FakeNotifications;
  pickers: FakePickers;
  files: FakeFiles;
  sharing: FakeSharing;
  links: FakeLinks;
}

export function createFakeDeviceServices(
  initialState: Partial<DeviceState> = {},
): FakeDeviceServices {
  const store = createDeviceStore(initialState);
  return {
    store,
    platform: 'ios',
    keychain: new FakeKeychain(),
    storage: new FakeStorage(),
    network: new FakeNetwork(store),
    appFocus: { subscribe: listener => subscribeToSwitch(store, 'isForeground', listener) },
    appearance: {
      getScheme: () => store.getState().scheme,
      subscribe: listener => subscribeToSwitch(store, 'scheme', listener),
      overrideScheme: () => {},
    },
    calendar: new FakeCalendar(store),
    geolocation: new FakeGeolocation(store),
    notifications: new FakeNotifications(store),
    pickers: new FakePickers(),
    files: new FakeFiles(store),
    sharing: new FakeSharing(store),
    links: new FakeLinks(store),
    locale: { uses24HourClock: () => false, usesMetricSystem: () => false },
    MapView: FakeMapView,
    PdfView: FakePdfView,
    DatePicker: FakeDatePicker,
  };
}
