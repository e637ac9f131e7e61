import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import { useIsOnline } from '../useIsOnline';

/** Whether totals are arriving over the live connection. */
export function useIsLive(): boolean {
  const isConnected = useStore(useAccount().live.store, state => state.isConnected);
  return useIsOnline() && isConnected;
}
