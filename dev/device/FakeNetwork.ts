import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Network, Unsubscribe } from '../../src/device/DeviceServices';
import { type DeviceStore, subscribeToSwitch } from './deviceState';

type Interceptor = (
  request: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** Real HTTP and WebSocket traffic, behind an airplane-mode switch. */
export class FakeNetwork implements Network {
  /** Lets a test delay, drop or replace a response. */
  interceptRequest: Interceptor = (_request, sendRequest) => sendRequest();

  constructor(private readonly store: DeviceStore) {}

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.store.getState().isOnline);
    return subscribeToSwitch(this.store, 'isOnline', listener);
  }

  readonly sendRequest: AxiosAdapter = async request => {
    if (!this.store.getState().isOnline) {
      throw new Error('network is off');
    }
    return this.interceptRequest(request, () => axios.getAdapter(['xhr', 'fetch'])(request));
  };

  openSocket(url: string): WebSocket {
    const socket = new WebSocket(url);
    const unsubscribe = this.subscribe(isConnected => isConnected || socket.close());
    socket.addEventListener('close', unsubscribe);
    return socket;
  }
}
