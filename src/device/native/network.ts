import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type { Network } from '../DeviceServices';

// The library's reachability check calls a third party. Our own server's answers are used instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // isConnected is null while the state is unknown.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  sendRequest: config => axios.getAdapter('xhr')(config),
  openSocket: url => new WebSocket(url),
};
