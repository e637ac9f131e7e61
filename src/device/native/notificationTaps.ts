import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../DeviceServices';

type TapData = Record<string, unknown>;

/** The tap that launches the app can arrive both as an event and as the initial notification. */
const tappedIds = new Set<string | undefined>();
let tapListener: ((data: TapData) => void) | null = null;
/** A tap that arrived while there was no listener, for example before the session was restored. */
let pendingTap: TapData | null = null;

function reportTap({ id, data = {} }: Notification): void {
  if (tappedIds.has(id)) {
    return;
  }
  tappedIds.add(id);
  if (tapListener) {
    tapListener(data);
  } else {
    pendingTap = data;
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    reportTap(detail.notification);
  }
}

/** Must run as the bundle loads: Android delivers background events without rendering the app. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

/** Lets a new notification that reuses `id` report its own tap. */
export function resetTap(id: string): void {
  tappedIds.delete(id);
}

export function subscribeToTaps(listener: (data: TapData) => void): Unsubscribe {
  tapListener = listener;
  if (pendingTap) {
    listener(pendingTap);
    pendingTap = null;
  }
  notifee.getInitialNotification().then(initial => initial && reportTap(initial.notification));
  return () => {
    tapListener = null;
  };
}
