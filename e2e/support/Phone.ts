import { expect, type Page } from '@playwright/test';

const SCREENSHOT_VARIANTS = [
  { name: 'dark', scheme: 'dark', width: 390, height: 800 },
  { name: 'narrow', scheme: 'light', width: 320, height: 640 },
  { name: 'light', scheme: 'light', width: 390, height: 800 },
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

  /** Saves screenshots/VARIANT/NAME.png for each variant, once nothing is loading. */
  async captureScreen(name, { isLoading = false } = {}) {
    if (!isLoading) {
      await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    }
    for (const { name: variant, scheme, width, height } of SCREENSHOT_VARIANTS) {
      await this.page.setViewportSize({ width, height });
      await this.setDeviceState({ scheme });
      await this.saveStableScreenshot(`screenshots/${variant}/${name}.png`);
    }
  }

  private async saveStableScreenshot(path) {
    let previousImage;
    const isUnchanged = async () => {
      const image = await this.page.screenshot({ path });
      const isEqual = Boolean(previousImage?.equals(image));
      previousImage = image;
      return isEqual;
    };
    await expect.poll(isUnchanged, { intervals: [150] }).toBe(true);
  }
}
