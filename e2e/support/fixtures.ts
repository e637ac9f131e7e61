import { expect, test as baseTest } from '@playwright/test';
import { Phone } from './Phone';

export const DEMO_EMAILS = {
  volunteer: 'maya@example.org',
  lead: 'jordan@example.org',
  organizer: 'rosa@example.org',
  newUser: 'new@example.org',
};

export async function resetServer(request, { isSeeded }) {
  const response = await request.post('/control/reset', { params: { seed: isSeeded }, timeout: 0 });
  await expect(response).toBeOK();
}

export const test = baseTest.extend({
  isSeeded: [true, { option: true }],

  /** Leaves the server as it is. An uncaught error fails the test. */
  createPhone: async ({ context }, provide) => {
    const pageErrors = [];
    context.on('weberror', event => pageErrors.push(event.error()));

    await provide(async () => new Phone(await context.newPage()));

    expect(pageErrors).toEqual([]);
  },

  /** The test starts from the demo seed, or from an empty server with `isSeeded: false`. */
  openPhone: async ({ createPhone, request, isSeeded }, provide) => {
    await resetServer(request, { isSeeded });

    await provide(async (email?) => {
      const phone = await createPhone();
      await phone.launchApp();
      if (email) {
        await phone.signIn(email);
      }
      return phone;
    });
  },
});
