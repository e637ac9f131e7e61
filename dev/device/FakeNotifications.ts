import type {
  LocalNotification,
  Notifications,
  Unsubscribe,
} from '../../src/device/DeviceServices';
import { type DeviceStore, recordActivity } from './deviceState';

type TapListener = (data: Record<string, unknown>) => void;

export class FakeNotifications implements Notifications {
  readonly shown = new Map<string, LocalNotification>();
  readonly scheduled = new Map<string, LocalNotification & { fireAt: Date }>();
  private readonly tapListeners = new Set<TapListener>();

  constructor(private readonly store: DeviceStore) {}

  async hasPermission(): Promise<boolean> {
    return this.store.getState().allowsNotifications;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.set(notification.id, notification);
    recordActivity(this.store, `Notification: ${notification.title}`);
  }

  async scheduleNotification(notification: LocalNotification, fireAt: Date): Promise<void> {
    this.scheduled.set(notification.id, { ...notification, fireAt });
    recordActivity(this.store, `Reminder at ${fireAt.toLocaleString()}: ${notification.title}`);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.shown.delete(id);
    this.scheduled.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.shown.clear();
    this.scheduled.clear();
  }

  subscribeToTaps(listener: TapListener): Unsubscribe {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  simulateTap(notification: LocalNotification): void {
    this.tapListeners.forEach(listener => listener(notification.data));
  }
}
