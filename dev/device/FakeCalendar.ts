import type { Calendar, CalendarEntry } from '../../src/device/DeviceServices';
import { type DeviceStore, recordActivity } from './deviceState';

export class FakeCalendar implements Calendar {
  readonly entries = new Map<string, CalendarEntry>();

  constructor(private readonly store: DeviceStore) {}

  async requestPermission(): Promise<boolean> {
    return this.store.getState().allowsCalendar;
  }

  async hasEntry(entryId: string): Promise<boolean> {
    return this.entries.has(entryId);
  }

  async saveEntry(entry: CalendarEntry, entryId: string = crypto.randomUUID()): Promise<string> {
    this.entries.set(entryId, entry);
    recordActivity(this.store, `Saved to the calendar: ${entry.title}`);
    return entryId;
  }
}
