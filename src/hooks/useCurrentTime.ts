import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/RuntimeContext';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns a timestamp that follows the clock, also after time in the background. */
export function useCurrentTime(): number {
  const { appFocus } = useDevice();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setNow(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appFocus.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appFocus]);
  return now;
}
