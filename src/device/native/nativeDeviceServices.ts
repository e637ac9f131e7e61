import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { DeviceServices } from '../DeviceServices';
import { calendar } from './calendar';
import { isMapConfigured } from './config';
import { files } from './files';
import { geolocation } from './geolocation';
import { keychain } from './keychain';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { NativePdfView } from './NativePdfView';
import { network } from './network';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { appearance, appFocus, links } from './system';

export const nativeDeviceServices: DeviceServices = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  keychain,
  storage: createAsyncStorage('stoopside'),
  network,
  appFocus,
  appearance,
  calendar,
  geolocation,
  notifications,
  pickers,
  files,
  sharing,
  links,
  locale: { uses24HourClock, usesMetricSystem },
  MapView: isMapConfigured() ? NativeMapView : null,
  PdfView: NativePdfView,
  DatePicker: NativeDatePicker,
};
