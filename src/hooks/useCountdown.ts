import { useEffect, useState } from 'react';

/** Returns the whole seconds left until the timestamp `endsAt`. */
export function useCountdown(endsAt: number): number {
  const [, setTickCount] = useState(0);
  const secondsLeft = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setTickCount(count => count + 1), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);
  return secondsLeft;
}
