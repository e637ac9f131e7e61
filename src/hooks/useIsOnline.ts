import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';

export function useIsOnline(): boolean {
  const { connectivityStore } = useRuntime();
  return useStore(connectivityStore, state => state.hasNetwork && state.isServerReachable);
}
