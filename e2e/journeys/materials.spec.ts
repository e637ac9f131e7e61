import { expect } from '@playwright/test';
import { DEMO_EMAILS, test } from '../support/fixtures';

test('a PDF shows the number of the page that is scrolled to', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_EMAILS.volunteer);
  await phone.performSteps([{ tab: 'Door to Door' }, /^My team/, { tab: 'Materials' }]);
  await phone.pressButton(/^Door script/);
  await expect(phone.getText('Page 1 of 2')).toBeVisible();

  await phone.page.getByRole('img', { name: 'Page 2' }).evaluate(image => image.scrollIntoView());

  await expect(phone.getText('Page 2 of 2')).toBeVisible();
});
