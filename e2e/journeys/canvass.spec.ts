import { expect } from '@playwright/test';
import { DEMO_EMAILS, test } from '../support/fixtures';

async function readTotal(phone) {
  const label = await phone.getLabel(/^[\d,]+ of 10,000 doors/).getAttribute('aria-label');
  return parseInt(label.replace(',', ''), 10);
}

test("a log made offline survives a restart and raises another phone's total", async ({
  openPhone,
}) => {
  const observer = await openPhone(DEMO_EMAILS.organizer);
  await observer.pressTab('Door to Door');
  const initialTotal = await readTotal(observer);
  const volunteer = await openPhone(DEMO_EMAILS.volunteer);
  await volunteer.pressTab('Door to Door');
  await volunteer.pressButton(/^My team/);
  await volunteer.pressButton(/^Next: /);

  await volunteer.setDeviceState({ isOnline: false });
  await volunteer.pressButton('Log 1 door');
  await expect(volunteer.getText('Pending')).toBeVisible();
  await volunteer.page.reload();
  await volunteer.setDeviceState({ isOnline: true });

  await expect.poll(() => readTotal(observer)).toBe(initialTotal + 1);
});
