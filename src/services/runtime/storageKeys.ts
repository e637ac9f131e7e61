export const SETTINGS_KEY = 'settings';
/** Also the install marker: an iOS keychain entry outlives an uninstall, and this key does not. */
export const SESSION_USER_KEY = 'sessionUser';
/** Every key with this prefix is deleted when the session ends. */
const ACCOUNT_KEY_PREFIX = 'account/';

export function getAccountKey(userId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}/${name}`;
}

export function isAccountKey(key: string): boolean {
  return key.startsWith(ACCOUNT_KEY_PREFIX);
}

/** Outside the account prefix, because unsent logs outlive a session. */
export function getOutboxKey(userId: string): string {
  return `outbox/${userId}`;
}

/** Outside the account prefix, because an entry in the phone's calendar outlives a session. */
export function getCalendarEntryKey(eventId: string): string {
  return `calendarEntry/${eventId}`;
}
