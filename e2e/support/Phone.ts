import { expect, type Page } from '@playwright/test';
import { SESSION_USER_KEY } from '../../src/services/runtime/storageKeys';
import { storeSession } from './storeSession';

export const VIEWPORT = { width: 390, height: 800 };
export const NARROW_VIEWPORT = { width: 320, height: 640 };

const SCREENSHOT_VARIANTS = [
  { variant: 'dark', scheme: 'dark', viewport: VIEWPORT },
  { variant: 'narrow', scheme: 'light', viewport: NARROW_VIEWPORT },
  { variant: 'light', scheme: 'light', viewport: VIEWPORT },
];

/** Drives the app in the browser preview. Covered screens stay in the DOM, so lookups skip them. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getLabel(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getButton(name).last().click();
  }

  pressTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  enterText(label, text) {
    return this.getLabel(label).fill(text);
  }

  tapMap(x, y) {
    return this.page.locator('.leaflet-container').last().click({ position: { x, y } });
  }

  setDeviceState(state) {
    return this.page.evaluate(changes => window.previewDevice.store.setState(changes), state);
  }

  async requestCode(email) {
    const listCodes = async () => {
      const mails = await (await this.page.request.get('/control/mails')).json();
      return mails.filter(mail => mail.recipient === email && mail.code).map(mail => mail.code);
    };
    const previousCount = (await listCodes()).length;
    await this.enterText('Email', email);
    await this.pressButton('Send me a code');
    await expect.poll(listCodes).toHaveLength(previousCount + 1);
    return (await listCodes())[0];
  }

  async signIn(email) {
    await this.enterText('6-digit code', await this.requestCode(email));
  }

  /** With `email`, the app starts with a stored session. Unlike `signIn`, that has no rate limit. */
  async launchApp(email?) {
    const phoneName = String(this.page.context().pages().indexOf(this.page) + 1);
    if (email) {
      const response = await this.page.request.post('/control/accounts', { data: { email } });
      const { token, user } = await response.json();
      await this.page.addInitScript(storeSession, { token, user, userKey: SESSION_USER_KEY });
    }
    await this.page.goto(`/phone.html?phone=${phoneName}`);
  }

  async performSteps(steps) {
    for (const step of steps) {
      if (step.tab) {
        await this.pressTab(step.tab);
      } else if (step.field) {
        await this.enterText(step.field, step.text);
      } else if (step.device) {
        await this.setDeviceState(step.device);
      } else {
        await this.pressButton(step);
      }
    }
  }

  getSkeletons() {
    return this.page.getByRole('progressbar', { name: 'Loading' });
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    await expect(this.getSkeletons().or(this.page.locator('[aria-busy=true]'))).toHaveCount(0);
  }

  /** Saves screenshots/VARIANT/NAME.png for each variant, once nothing is loading. */
  async captureScreen(name) {
    await this.waitUntilLoaded();
    for (const { variant, scheme, viewport } of SCREENSHOT_VARIANTS) {
      await this.page.setViewportSize(viewport);
      await this.setDeviceState({ scheme });
      await this.saveScreenshot(variant, name);
    }
  }

  /** Saves screenshots/DIRECTORY/NAME.png once two consecutive images are equal. */
  async saveScreenshot(directory, name) {
    const path = `screenshots/${directory}/${name}.png`;
    let previousImage;
    const isUnchanged = async () => {
      const image = await this.page.screenshot({ path, animations: 'disabled' });
      const isEqual = Boolean(previousImage?.equals(image));
      previousImage = image;
      return isEqual;
    };
    await expect.poll(isUnchanged, { intervals: [50] }).toBe(true);
  }
}
