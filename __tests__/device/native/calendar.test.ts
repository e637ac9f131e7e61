import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from '../../../src/device/native/calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
}));

const ENTRY = {
  title: 'Rally',
  startsAt: '2030-05-01T14:00:00-04:00',
  endsAt: '2030-05-01T19:00:00Z',
  location: 'City Hall',
};
const DETAILS = {
  startDate: '2030-05-01T18:00:00.000Z',
  endDate: '2030-05-01T19:00:00.000Z',
  location: 'City Hall',
};

afterEach(() => jest.restoreAllMocks());

it.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('maps the permission status %s to %s', async (status, expected) => {
  CalendarEvents.requestPermissions.mockResolvedValue(status);
  expect(await calendar.requestPermission()).toBe(expected);
});

it('reports a deleted entry as missing', async () => {
  CalendarEvents.findEventById.mockResolvedValue(null);
  expect(await calendar.hasEntry('7')).toBe(false);
});

it('saves times as UTC with milliseconds', async () => {
  await calendar.saveEntry(ENTRY);
  expect(CalendarEvents.saveEvent).toHaveBeenLastCalledWith('Rally', DETAILS);
});

it('updates an existing entry by its id', async () => {
  await calendar.saveEntry(ENTRY, '7');
  expect(CalendarEvents.saveEvent).toHaveBeenLastCalledWith('Rally', { ...DETAILS, id: '7' });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('saves to the writable primary calendar', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([
      { id: '1', allowsModifications: false, isPrimary: true },
      { id: '2', allowsModifications: true, isPrimary: false },
      { id: '3', allowsModifications: true, isPrimary: true },
    ]);
    await calendar.saveEntry(ENTRY);
    expect(CalendarEvents.saveEvent).toHaveBeenLastCalledWith('Rally', {
      ...DETAILS,
      calendarId: '3',
    });
  });

  it('rejects when no calendar is writable', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([{ id: '1', allowsModifications: false }]);
    await expect(calendar.saveEntry(ENTRY)).rejects.toThrow('no writable calendar');
  });
});
