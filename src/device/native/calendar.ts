import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type { Calendar } from '../DeviceServices';

/** Without an id, iOS uses the default calendar; Android uses id 1, which may be read-only. */
async function findCalendarId(): Promise<string | undefined> {
  if (Platform.OS === 'ios') {
    return undefined;
  }
  const writable = (await CalendarEvents.findCalendars()).filter(item => item.allowsModifications);
  const target = writable.find(item => item.isPrimary) ?? writable[0];
  if (!target) {
    throw new Error('device has no writable calendar');
  }
  return target.id;
}

export const calendar: Calendar = {
  requestPermission: async () => (await CalendarEvents.requestPermissions()) === 'authorized',
  hasEntry: async entryId => Boolean(await CalendarEvents.findEventById(entryId)),
  async saveEntry(entry, entryId) {
    return CalendarEvents.saveEvent(entry.title, {
      ...(entryId ? { id: entryId } : { calendarId: await findCalendarId() }),
      // The native parsers require milliseconds.
      startDate: new Date(entry.startsAt).toISOString(),
      endDate: new Date(entry.endsAt).toISOString(),
      location: entry.location,
    });
  },
};
