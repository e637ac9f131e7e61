export const actionStrings = {
  actions: {
    emptyTitle: 'No petitions yet',
    emptyMessage: 'When organizers start one, you can sign it here.',
  },
} as const;

export const actionErrors = {} as const;
