import { expect } from '@playwright/test';
import { DEMO_EMAILS, test } from '../support/fixtures';

const ORGANIZER = { email: 'rosa@example.org', displayName: 'Rosa Medina', role: 'organizer' };
const POST_COUNT = 45;

test.use({ isSeeded: false });

test('scrolling shows every post once while another is published', async ({
  openPhone,
  request,
}) => {
  const { token } = await (await request.post('/control/accounts', { data: ORGANIZER })).json();
  const publishPost = title =>
    request.post('/api/posts', {
      data: { title, body: 'Bring your story.' },
      headers: { Authorization: `Bearer ${token}` },
    });
  const titles = Array.from({ length: POST_COUNT }, (_, index) => `Update ${index + 1}`);
  for (const title of titles) {
    await publishPost(title);
  }
  const phone = await openPhone(ORGANIZER.email);
  await phone.getText(`Update ${POST_COUNT}`).hover();
  await publishPost('Breaking news');
  const seenTitles = new Set();
  let repeatCount = 0;

  async function scrollAndCountTitles() {
    const renderedTitles = await phone.getText(/^Update \d+$/).allTextContents();
    renderedTitles.forEach(title => seenTitles.add(title));
    repeatCount += renderedTitles.length - new Set(renderedTitles).size;
    await phone.page.mouse.wheel(0, 300);
    return seenTitles.size;
  }

  await expect.poll(scrollAndCountTitles, { intervals: [150], timeout: 60_000 }).toBe(POST_COUNT);
  expect(repeatCount).toBe(0);
});

test.describe('with the demo seed', () => {
  test.use({ isSeeded: true });

  test('a press on the open tab scrolls the feed to its top', async ({ openPhone }) => {
    const phone = await openPhone(DEMO_EMAILS.volunteer);
    const firstHeading = phone.getText('Featured events');
    await firstHeading.hover();
    await phone.page.mouse.wheel(0, 900);
    await expect(firstHeading).not.toBeInViewport();

    await phone.pressTab('For You');

    await expect(firstHeading).toBeInViewport();
  });
});
