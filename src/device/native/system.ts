import { Appearance, AppState, Linking } from 'react-native';
import type { AppFocus, Links, SystemAppearance } from '../DeviceServices';

export const appFocus: AppFocus = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};

export const appearance: SystemAppearance = {
  getScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  overrideScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified'),
};

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
