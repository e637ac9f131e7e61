import { createContext, useContext } from 'react';
import type { DeviceServices } from '../device/DeviceServices';
import type { AppRuntime } from '../services/runtime/AppRuntime';
import type { Overlays } from '../store/Overlays';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside <App>');
  }
  return runtime;
}

export function useDevice(): DeviceServices {
  return useRuntime().device;
}

export function useOverlays(): Overlays {
  return useRuntime().overlays;
}
