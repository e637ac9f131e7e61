export const notificationKeys = {
  all: ['notifications'],
  inbox: ['notifications', 'inbox'],
  summary: ['notifications', 'summary'],
} as const;
