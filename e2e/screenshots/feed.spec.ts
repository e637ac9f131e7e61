import { expect } from '@playwright/test';
import { DEMO_EMAILS, test } from '../support/fixtures';

test('feed and post screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.pressButton(/^Like The heat bill/);
  await expect(phone.getLabel(/^Image for The heat bill/)).toBeVisible();
  await phone.captureScreen('for-you');

  await phone.pressButton(/^The heat bill/);
  await phone.captureScreen('post');
  await phone
    .getButton(/^Options for the comment/)
    .first()
    .click();
  await phone.captureScreen('comment-options');
  await phone.pressButton('Close');

  await phone.setDeviceState({ isOnline: false });
  await phone.enterText('Add a comment', 'I can help people write theirs.');
  await phone.pressButton('Send comment');
  await phone.captureScreen('post-offline');
  await phone.setDeviceState({ isOnline: true });
  await phone.pressButton('Send comment');
  await expect(phone.getText('Comment posted')).toBeVisible();
  await expect(phone.getText('I can help people write theirs.')).toBeInViewport();

  await phone.pressButton('Back');
  await expect(phone.getText('Comment posted')).toBeHidden();
  await phone.getButton(/^Like On Saturday/).scrollIntoViewIfNeeded();
  await phone.captureScreen('for-you-scrolled');
  await phone.pressButton(/^No heat\?/);
  await phone.captureScreen('post-with-link');
});

test('event screens', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.pressTab('Events');
  await phone.captureScreen('events');

  await phone.pressButton(/^Rally for fair rents, /);
  await phone.pressButton('RSVP to Rally for fair rents');
  await expect(phone.getText('You and 214 others are going')).toBeVisible();
  await phone.captureScreen('event');
  await phone.setDeviceState({ allowsCalendar: false });
  await phone.pressButton('Add to calendar');
  await phone.captureScreen('event-calendar-denied');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');

  await phone.pressButton(/^Banner painting, /);
  await phone.captureScreen('event-cancelled');
});

test.describe('on an empty server', () => {
  test.use({ isSeeded: false });

  test('empty event lists', async ({ openPhone }) => {
    const phone = await openPhone('new@example.org');
    await phone.enterText('Display name', 'Sam Rivera');
    await phone.pressButton('Continue');
    await phone.pressTab('Events');
    await phone.captureScreen('events-empty');
    await phone.pressTab('Going');
    await phone.captureScreen('events-going-empty');
  });
});
