import type { Links, Unsubscribe } from '../../src/device/DeviceServices';
import { type DeviceStore, recordActivity } from './deviceState';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  private readonly listeners = new Set<(url: string) => void>();

  constructor(private readonly store: DeviceStore) {}

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    recordActivity(this.store, `Opened ${url}`);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    recordActivity(this.store, 'Opened Settings');
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  simulateIncomingUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
