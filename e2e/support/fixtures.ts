import { expect, test as baseTest } from '@playwright/test';
import { Phone } from './Phone';

export const DEMO_EMAILS = {
  volunteer: 'maya@example.org',
  lead: 'jordan@example.org',
  organizer: 'rosa@example.org',
};

/** Each test starts from the demo seed, or from an empty server with `isSeeded: false`. */
export const test = baseTest.extend({
  isSeeded: [true, { option: true }],

  openPhone: async ({ context, request, isSeeded }, provide) => {
    await expect(
      await request.post('/control/reset', { params: { seed: isSeeded }, timeout: 0 }),
    ).toBeOK();
    const pageErrors = [];
    context.on('weberror', event => pageErrors.push(event.error()));
    await provide(async (email?) => {
      const phone = new Phone(await context.newPage());
      await phone.page.goto(`/phone.html?phone=${context.pages().length}`);
      if (email) {
        await phone.signIn(email);
      }
      return phone;
    });
    expect(pageErrors).toEqual([]);
  },
});
