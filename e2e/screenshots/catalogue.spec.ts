import { expect } from '@playwright/test';
import { CATALOGUE } from '../support/catalogue';
import { DEMO_EMAILS, resetServer, test } from '../support/fixtures';
import { NARROW_VIEWPORT, VIEWPORT } from '../support/Phone';
import { ApiInterceptor } from './ApiInterceptor';
import { maximizeValue, removeItems } from './revivers';

const CAMPAIGN_BUILDINGS_URL = /campaigns\/[^/]+\/buildings/;

/** What each screen normally finds in the cache, because an earlier one requested it. */
const PREFETCHED_URLS = {
  CampaignMap: CAMPAIGN_BUILDINGS_URL,
  Street: CAMPAIGN_BUILDINGS_URL,
  Team: /\/teams\/[^/]+$/,
  'Team-members': /\/members/,
  'Team-materials': /\/materials/,
  Material: /\/files\//,
  'Material-pdf': /\/files\//,
  MyRsvps: /going=true/,
  ManageCampaign: /status=open|\/campaigns\/[^/]+$/,
};

async function openWithColdCache(phone, api, { name, role, steps }) {
  api.suspendRequests(PREFETCHED_URLS[name]);
  await phone.launchApp(DEMO_EMAILS[role]);
  await phone.performSteps(steps);
  await expect(phone.getSkeletons()).toBeVisible();
}

/** Tabs load their data from launch. Any other screen loads its own on the last step. */
async function openWithoutResponses(phone, api, { role, steps }) {
  const isTab = steps.every(step => step.tab);
  if (isTab) {
    api.suspendRequests();
  }
  await phone.launchApp(DEMO_EMAILS[role]);
  await phone.performSteps(steps.slice(0, -1));
  if (!isTab) {
    await phone.waitUntilLoaded();
    await api.waitUntilIdle();
    api.suspendRequests();
  }
  await phone.performSteps(steps.slice(-1));
  await phone.page.getByRole('heading').first().waitFor();
}

/** A screen that loads nothing has neither state. */
async function captureLoadingAndError(phone, api, name) {
  const isLoading = (await phone.getSkeletons().count()) > 0;
  if (isLoading) {
    await phone.saveScreenshot('loading', name);
  }
  await api.failRequests();
  if (isLoading) {
    await phone.saveScreenshot('error', name);
  }
}

test.beforeAll(({ request }) => resetServer(request, { isSeeded: true }));

for (const entry of CATALOGUE) {
  const { name } = entry;

  test(name, async ({ createPhone }) => {
    const phone = await createPhone();
    const api = new ApiInterceptor(phone);
    await api.install();

    const openScreen = name in PREFETCHED_URLS ? openWithColdCache : openWithoutResponses;
    await openScreen(phone, api, entry);
    await captureLoadingAndError(phone, api, name);

    await api.restoreResponses();
    // Only a signed-in app refetches when it returns to the foreground.
    if (entry.role === 'signedOut' && (await phone.getButton('Retry').isVisible())) {
      await phone.pressButton('Retry');
    }
    await phone.captureScreen(name);

    await api.transformResponses(maximizeValue);
    await phone.page.setViewportSize(NARROW_VIEWPORT);
    await phone.saveScreenshot('long', name);

    await api.transformResponses(removeItems);
    await phone.page.setViewportSize(VIEWPORT);
    await phone.saveScreenshot('empty', name);

    await api.restoreResponses();
    await phone.setDeviceState({ isOnline: false });
    await phone.saveScreenshot('offline', name);
  });
}
