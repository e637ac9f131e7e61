import { expect } from '@playwright/test';
import type { Phone } from '../support/Phone';

/** Changes what a phone's GET requests receive. Other requests always reach the server. */
export class ApiInterceptor {
  private handleRoute = route => route.continue();
  private reviver;
  private suspendedUrls: RegExp | null = null;
  private readonly suspendedRoutes = [];
  private readonly pendingRequests = new Set();

  constructor(private readonly phone: Phone) {}

  async install() {
    const { page } = this.phone;
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    await page.route('/api/**', route => {
      const request = route.request();
      const isGet = request.method() === 'GET';
      if (isGet && this.suspendedUrls?.test(request.url())) {
        return this.suspendedRoutes.push(route);
      }
      this.pendingRequests.add(request);
      return isGet ? this.handleRoute(route) : route.continue();
    });
    await page.routeWebSocket(/\/live$/, socket => {
      socket
        .connectToServer()
        .onMessage(frame => socket.send(JSON.stringify(JSON.parse(frame, this.reviver))));
    });
  }

  suspendRequests(urlPattern = /./) {
    this.suspendedUrls = urlPattern;
  }

  /** Also fails the suspended requests. */
  async failRequests() {
    this.suspendedUrls = null;
    this.handleRoute = route => route.fulfill({ status: 500 });
    await Promise.all(this.suspendedRoutes.splice(0).map(this.handleRoute));
    await this.waitUntilIdle();
  }

  async restoreResponses() {
    this.reviver = undefined;
    this.handleRoute = route => route.continue();
    await this.refetchQueries();
  }

  /** `reviver` is applied to each response and live frame as in `JSON.parse`. */
  async transformResponses(reviver) {
    this.reviver = reviver;
    this.handleRoute = async route => {
      const response = await route.fetch();
      const isJson = response.headers()['content-type'] === 'application/json';
      const json = isJson ? JSON.parse(await response.text(), reviver) : undefined;
      await route.fulfill({ response, json });
    };
    await this.refetchQueries();
  }

  waitUntilIdle() {
    return expect.poll(() => this.pendingRequests.size, { intervals: [25] }).toBe(0);
  }

  /** The app refetches every active query when it returns to the foreground. */
  private async refetchQueries() {
    await this.phone.setDeviceState({ isForeground: false });
    await this.phone.setDeviceState({ isForeground: true });
    await this.phone.page.evaluate(() => new Promise(requestAnimationFrame));
    await this.waitUntilIdle();
  }
}
