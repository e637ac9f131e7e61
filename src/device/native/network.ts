import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';
import type { Network } from '../DeviceServices';

// The library's reachability check calls a third party. Our own server's answers are used instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener) {
    // isConnected is null while the state is unknown.
    const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
    // iOS does not report a change that happens while the app is in the background.
    const focusSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      unsubscribe();
      focusSubscription.remove();
    };
  },
  sendRequest: config => axios.getAdapter('xhr')(config),
  openSocket: url => new WebSocket(url),
};
