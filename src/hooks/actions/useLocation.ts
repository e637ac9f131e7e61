import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../../contexts/RuntimeContext';
import type { Geolocation } from '../../device/DeviceServices';
import type { Point } from '../../utils/geo';

type LocationStatus = 'locating' | 'located' | 'denied' | 'unavailable';

interface LocationState {
  status: LocationStatus;
  point?: Point;
}

export interface PhoneLocation extends LocationState {
  retryLocation: () => void;
  openSettings: () => void;
}

async function readLocation(geolocation: Geolocation): Promise<LocationState> {
  try {
    return (await geolocation.requestPermission())
      ? { status: 'located', point: await geolocation.getCurrentPoint() }
      : { status: 'denied' };
  } catch {
    return { status: 'unavailable' };
  }
}

/** Locates the phone whenever the screen gains focus. The point is neither stored nor sent. */
export function useLocation(): PhoneLocation {
  const { geolocation, appFocus, links } = useDevice();
  const [state, setState] = useState<LocationState>({ status: 'locating' });
  const isInSettings = useRef(false);
  const refreshLocation = useCallback(() => {
    readLocation(geolocation).then(setState);
  }, [geolocation]);

  useFocusEffect(refreshLocation);
  // The permission prompt also backgrounds the app, so refreshing on every return would loop.
  useEffect(
    () =>
      appFocus.subscribe(isForeground => {
        if (isForeground && isInSettings.current) {
          isInSettings.current = false;
          refreshLocation();
        }
      }),
    [appFocus, refreshLocation],
  );

  return {
    ...state,
    retryLocation() {
      setState({ status: 'locating' });
      refreshLocation();
    },
    openSettings() {
      isInSettings.current = true;
      links.openSettings();
    },
  };
}
