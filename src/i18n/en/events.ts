export const eventStrings = {
  events: {
    emptyTitle: 'No events yet',
    emptyMessage: "When organizers plan something, you'll see it here.",
  },
} as const;

export const eventErrors = {} as const;
