export const feedStrings = {
  feed: {
    emptyTitle: 'No news yet',
    emptyMessage: "When organizers post an update, you'll see it here first.",
  },
} as const;

export const feedErrors = {} as const;
