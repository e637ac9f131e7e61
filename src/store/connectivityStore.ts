import { createStore, type StoreApi } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  /** False after a request got no usable answer, until one does. */
  isServerReachable: boolean;
}

export function createConnectivityStore(): StoreApi<ConnectivityState> {
  return createStore<ConnectivityState>(() => ({ hasNetwork: true, isServerReachable: true }));
}
