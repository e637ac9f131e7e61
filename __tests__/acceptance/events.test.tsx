import { act } from '@testing-library/react-native';
import { buildEventTimes, createEvent, openEvent } from '../support/feed';
import { launchApp, restartApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const GOING = { name: 'Going to Rally', selected: true };

async function launchWithEvent(fields = {}, deviceState = {}) {
  const organizer = await createOrganizer();
  const event = await createEvent(organizer, fields);
  const phone = await launchApp(await createAccount(), deviceState);
  return { phone, event, updateEvent: body => organizer.api.patch(`/events/${event.id}`, body) };
}

describe('RSVP', () => {
  it('check 3: one tap shows the user as going, with a count of 1, under the "Going" filter', async () => {
    const { phone } = await launchWithEvent();
    await phone.pressTab('Events');
    await phone.findByText('0 going');

    await phone.pressButton('RSVP to Rally');

    expect(await phone.findByText('1 going')).toBeOnTheScreen();
    await phone.pressTab('Going');
    expect(await phone.findByRole('button', GOING)).toBeOnTheScreen();
  });

  it('leaves the "Going" filter after a second tap', async () => {
    const { phone } = await launchWithEvent();
    await phone.pressTab('Events');
    await phone.pressButton('RSVP to Rally');
    await phone.pressTab('Going');

    await phone.pressButton('Going to Rally');

    expect(await phone.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('agrees on the detail, the row and the featured card without a refetch', async () => {
    const { phone } = await launchWithEvent({ featured: true });
    await phone.findByText('Featured events');
    await openEvent(phone);

    await phone.pressButton('RSVP to Rally');
    await phone.findByRole('button', GOING);
    await phone.setDeviceState({ isOnline: false });

    await phone.pressButton('Back');
    expect(await phone.findByText('1 going')).toBeOnTheScreen();
    await phone.pressTab('For You');
    expect(await phone.findByRole('button', GOING)).toBeOnTheScreen();
  });

  it('fails visibly offline', async () => {
    const { phone } = await launchWithEvent({ featured: true });
    await phone.findByText('0 going');
    await phone.setDeviceState({ isOnline: false });

    await phone.pressButton('RSVP to Rally');

    expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
    expect(phone.getByText('0 going')).toBeOnTheScreen();
  });

  it('shows a cancellation that the phone had not seen', async () => {
    const { phone, updateEvent } = await launchWithEvent();
    await phone.pressTab('Events');
    await phone.findByText('0 going');
    await updateEvent({ cancelled: true });

    await phone.pressButton('RSVP to Rally');

    expect(await phone.findByRole('alert', { name: /was cancelled/ })).toBeOnTheScreen();
    expect(await phone.findByText('Cancelled')).toBeOnTheScreen();
  });
});

it('lists an event that began two days ago and still runs under Today', async () => {
  const { phone } = await launchWithEvent(buildEventTimes(-48, 2));

  await phone.pressTab('Events');

  expect(await phone.findByText('Today')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'RSVP to Rally' })).toBeEnabled();
});

it('shows a past event read-only', async () => {
  const { phone, event } = await launchWithEvent(buildEventTimes(-50, -48));

  act(() => phone.device.links.simulateIncomingUrl(`stoopside://events/${event.id}`));

  expect(await phone.findByText('This event has ended.')).toBeOnTheScreen();
  expect(phone.queryByRole('button', { name: /RSVP|Add to calendar/ })).toBeNull();
});

describe('calendar', () => {
  async function saveToCalendar(phone, expectedMessage, shownPlace = 'Marcus Garvey Park') {
    await openEvent(phone);
    await phone.findByText(shownPlace);
    await phone.pressButton('Add to calendar');
    await phone.findByText(expectedMessage);
    return [...phone.device.calendar.entries.values()];
  }

  it('check 4: with permission denied, it explains, links to Settings and writes nothing', async () => {
    const { phone } = await launchWithEvent({}, { allowsCalendar: false });

    const entries = await saveToCalendar(phone, /needs access to your calendar/);
    await phone.pressButton('Open Settings');

    expect(phone.device.links.settingsOpenCount).toBe(1);
    expect(entries).toEqual([]);
  });

  it('writes the title, start, end and location', async () => {
    const { phone, event } = await launchWithEvent();

    const entries = await saveToCalendar(phone, 'Added to your calendar');

    const { title, startsAt, endsAt, placeName } = event;
    expect(entries).toEqual([{ title, startsAt, endsAt, location: placeName }]);
  });

  it('updates the same entry after a restart', async () => {
    const { phone, updateEvent } = await launchWithEvent();
    await saveToCalendar(phone, 'Added to your calendar');
    await updateEvent({ placeName: 'City Hall' });
    const restartedPhone = await restartApp(phone);

    const entries = await saveToCalendar(restartedPhone, 'Updated in your calendar', 'City Hall');

    expect(entries).toMatchObject([{ location: 'City Hall' }]);
  });

  it('adds an entry again after the user deleted it', async () => {
    const { phone } = await launchWithEvent();
    await saveToCalendar(phone, 'Added to your calendar');
    phone.device.calendar.entries.clear();

    const entries = await saveToCalendar(await restartApp(phone), 'Added to your calendar');

    expect(entries).toHaveLength(1);
  });
});
