import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../../src/device/DeviceServices';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../device/createFakeDeviceServices';
import { FakeKeychain, FakeStorage } from '../device/FakeStorage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserFiles, chooseBrowserFile } from './browserFiles';
import { BrowserPdfView } from './BrowserPdfView';
import { LeafletMapView } from './LeafletMapView';

export type PreviewDevice = DeviceServices & Omit<FakeDeviceServices, 'files' | 'storage'>;

declare global {
  interface Window {
    /** For the panel and the browser tests. */
    previewDevice: PreviewDevice;
  }
}

function createLocalStorage(key: string): FakeStorage {
  const values = new Map<string, string>(JSON.parse(localStorage.getItem(key) ?? '[]'));
  return new FakeStorage(values, () => localStorage.setItem(key, JSON.stringify([...values])));
}

/** A fake phone whose data and network switch survive a reload, which acts as a restart. */
export function createPreviewDevice(phoneName: string): PreviewDevice {
  const networkKey = `${phoneName}/isOnline`;
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  const device = createFakeDeviceServices({
    isOnline: sessionStorage.getItem(networkKey) !== 'false',
    scheme: darkScheme.matches ? 'dark' : 'light',
  });
  const { store } = device;
  store.subscribe(state => sessionStorage.setItem(networkKey, String(state.isOnline)));
  darkScheme.onchange = event => store.setState({ scheme: event.matches ? 'dark' : 'light' });
  document.onvisibilitychange = () => store.setState({ isForeground: !document.hidden });
  window.ononline = window.onoffline = () => store.setState({ isOnline: navigator.onLine });
  device.pickers.chooseFile = chooseBrowserFile;

  return {
    ...device,
    // In a browser the library uses IndexedDB. A large campaign would not fit in localStorage.
    storage: createAsyncStorage(`${phoneName}/storage`),
    keychain: new FakeKeychain(createLocalStorage(`${phoneName}/keychain`)),
    files: new BrowserFiles(store, `${phoneName}/files`),
    MapView: LeafletMapView,
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
  };
}
