export const profileStrings = {
  profile: {
    signOut: 'Sign out',
    unsentTitle_one: '1 log has not been sent',
    unsentTitle_other: '{{count, number}} logs have not been sent',
    unsentMessage: "They won't count until you sign in again on this phone.",
    signOutAnyway: 'Sign out anyway',
  },
} as const;
