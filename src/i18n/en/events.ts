export const eventStrings = {
  events: {
    title: 'Event',
    emptyTitle: 'No events yet',
    emptyMessage: "When organizers plan something, you'll see it here.",
    noRsvpsTitle: 'No plans yet',
    noRsvpsMessage: "Tap RSVP on an event, and you'll find it here.",
    browse: 'Browse events',
    all: 'All',
    going: 'Going',
    goingTo: 'Going to {{title}}',
    rsvp: 'RSVP',
    rsvpTo: 'RSVP to {{title}}',
    featured: 'Featured',
    until: 'Until {{time}}',
    goingCount: '{{count, number}} going',
    attendance_zero: '0 going. Be the first!',
    attendance_one: '1 person is going',
    attendance_other: '{{count, number}} people are going',
    attendanceWithMe_zero: "1 going. You're the first!",
    attendanceWithMe_one: 'You and 1 other are going',
    attendanceWithMe_other: 'You and {{count, number}} others are going',
    rsvpCount_one: '1 RSVP',
    rsvpCount_other: '{{count, number}} RSVPs',
    phases: { running: 'Happening now', ended: 'Ended', cancelled: 'Cancelled' },
  },
  calendar: {
    add: 'Add to calendar',
    added: 'Added to your calendar',
    updated: 'Updated in your calendar',
    failed: "Couldn't save this event. Check that this phone has a calendar you can add to.",
    deniedTitle: 'Calendar access is off',
    deniedMessage:
      'Stoopside needs access to your calendar to save this event. Allow it in Settings, then try again.',
  },
} as const;

export const eventErrors = {
  event_cancelled: 'This event was cancelled.',
  event_ended: 'This event has ended.',
} as const;
