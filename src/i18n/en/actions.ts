export const actionStrings = {
  petitions: {
    title: 'Petitions',
    detailTitle: 'Petition',
    emptyTitle: 'No petitions yet',
    emptyMessage: 'When organizers start one, you can sign it here.',
    seeStreetActions: 'See street actions',
    ofGoal_one: 'of 1 signature',
    ofGoal_other: 'of {{count, number}} signatures',
    remaining: '{{count, number}} more to reach the goal',
    goalReached: 'Goal reached',
    noClosingDate: 'No closing date',
    closesToday: 'Closes today at {{time}}',
    closesIn_one: 'Closes tomorrow',
    closesIn_other: 'Closes in {{count}} days',
    closesOn: 'Closes {{day}}',
    finalCount: 'Final count',
    closed: 'Closed',
    sign: 'Sign',
    signed: 'Signed',
    confirmTitle: 'Sign this petition?',
    confirmMessage:
      "Organizers will see your name, email and neighbourhood. You can't take a signature back.",
    confirmSign: 'Sign petition',
    thanks: 'Thank you for signing.',
  },
  streetActions: {
    title: 'Street actions',
    emptyTitle: 'No street actions planned',
    emptyMessage: 'Leafleting, stalls and poster runs will appear here.',
    seePetitions: 'See petitions',
    milesAway: '{{distance, number}} mi away',
    kilometersAway: '{{distance, number}} km away',
    order: {
      located: 'Nearest first',
      locating: 'Sorted by date while we find you',
      denied: 'Sorted by date: location is off',
      unavailable: "Sorted by date: we couldn't find you",
    },
  },
} as const;

export const actionErrors = {
  petition_closed: 'This petition has closed.',
} as const;
