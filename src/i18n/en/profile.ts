export const profileStrings = {
  profile: {
    signOut: 'Sign out',
    unsentTitle_one: '1 log has not been sent',
    unsentTitle_other: '{{count, number}} logs have not been sent',
    unsentMessage: "They won't count until you sign in again on this phone.",
    signOutAnyway: 'Sign out anyway',
  },
  notifications: {
    title: 'Notifications',
    bell_zero: 'Notifications',
    bell_one: 'Notifications, 1 unread',
    bell_other: 'Notifications, {{count, number}} unread',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'News, and changes to your events and team, will appear here.',
  },
} as const;
