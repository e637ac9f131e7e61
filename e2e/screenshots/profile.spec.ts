import { DEMO_EMAILS, test } from '../support/fixtures';

async function captureInnerScreen(phone, buttonName, screenName) {
  await phone.pressButton(buttonName);
  await phone.captureScreen(screenName);
  await phone.pressButton('Back');
}

test('profile screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.pressTab('Profile');
  await phone.captureScreen('profile');
  await captureInnerScreen(phone, 'Edit profile', 'profile-edit');
  await captureInnerScreen(phone, 'My RSVPs', 'my-rsvps');
  await captureInnerScreen(phone, 'My teams', 'my-teams');
  await phone.pressButton('Delete account');
  await phone.captureScreen('delete-account');
});

test('privacy screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.organizer);
  await phone.pressTab('Profile');
  await phone.captureScreen('profile-organizer');
  await phone.pressButton('Privacy and my data');
  await captureInnerScreen(phone, /^Blocked people/, 'blocked-people');
  await captureInnerScreen(phone, 'Privacy notice', 'privacy-notice');
  await phone.captureScreen('privacy');
});

test('notification screens', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setDeviceState({ allowsNotifications: false });
  await phone.signIn(DEMO_EMAILS.volunteer);
  await phone.pressButton('Notifications, 2 unread');
  await phone.captureScreen('inbox');
  await captureInnerScreen(phone, 'Notification settings', 'notification-settings');
});
