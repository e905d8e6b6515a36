import { expect, type Page } from '@playwright/test';
import type { PreviewOption } from '../../dev/browser/previewOptions';
import type { Account } from './testApi';

/** Controls the browser preview as a rider controls a phone. */
export class TestPhone {
  constructor(
    private readonly page: Page,
    private readonly previewUrl: string,
    private readonly apiUrl: string,
  ) {}

  /** Launches a fresh installation, signed in when `account` is given. */
  async launch(account?: Account, previewOptions: Partial<Record<PreviewOption, string>> = {}) {
    const options = { apiUrl: this.apiUrl, isDevMenuHidden: 'true', ...previewOptions };
    const items = Object.entries(options).map(([name, value]) => [`preview:${name}`, value]);
    if (account) {
      const session = { token: account.token, userId: account.user.id, email: account.user.email };
      items.push(['wearline:store:session', JSON.stringify({ state: { session }, version: 1 })]);
    }

    // A static file of the same origin gives access to localStorage before the app starts.
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.page.evaluate((entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, items);
    await this.page.goto(this.previewUrl);
  }

  /** A cold start that keeps the phone's storage. `path` is the deep link that opens the app. */
  async restart(path = '') {
    await this.page.goto(this.previewUrl + path);
  }

  /** Airplane mode. It stays on across `restart`. */
  async goOffline() {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    await this.page.evaluate(() => {
      localStorage.setItem('preview:isOffline', 'true');
      window.dispatchEvent(new Event('offline'));
    });
  }

  async goOnline() {
    await this.page.unroute(`${this.apiUrl}/**`);
    await this.page.evaluate(() => {
      localStorage.removeItem('preview:isOffline');
      window.dispatchEvent(new Event('online'));
    });
  }

  async waitUntilStored(text: string) {
    await expect
      .poll(() =>
        this.page.evaluate(
          (expectedText) =>
            Object.values(localStorage).some((value) => value.includes(expectedText)),
          text,
        ),
      )
      .toBe(true);
  }

  async tapButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Uses touch events, because a mouse drag ends in a click on the row. */
  async swipeRowLeft(name: RegExp) {
    const row = this.page.getByRole('button', { name });
    await row.scrollIntoViewIfNeeded();
    const box = await row.boundingBox();
    if (!box) throw new Error(`Row ${name} is not visible`);

    const devTools = await this.page.context().newCDPSession(this.page);
    for (const [index, offsetX] of [240, 220, 180, 140, 100, 60, 20].entries()) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + offsetX, y: box.y + box.height / 2 }],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async openTab(name: 'Home' | 'History' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Screens below the top of the stack stay mounted, so their text must be excluded. */
  findText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }
}
