import { test as baseTest, expect } from '@playwright/test';
import { startApiServer, startPreviewServer } from './servers';
import { TestApi } from './testApi';
import { TestPhone } from './testPhone';

// Chromium logs every 4xx, 5xx and aborted request, which tests cause on purpose.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Each worker has its own server and database. Any console warning fails the test. */
export const test = baseTest.extend<
  { api: TestApi; phone: TestPhone; safeAreaInsets: { top: number; bottom: number } },
  { servers: { apiUrl: string; previewUrl: string }; isSeeded: boolean }
>({
  isSeeded: [false, { option: true, scope: 'worker' }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  servers: [
    async ({ isSeeded }, provide) => {
      const apiServer = await startApiServer(isSeeded);
      const previewServer = await startPreviewServer();
      await provide({ apiUrl: apiServer.url, previewUrl: previewServer.url });
      previewServer.stop();
      await apiServer.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  api: async ({ request, servers }, provide) => {
    const api = new TestApi(request, servers.apiUrl);
    await api.setModelReply({ scenario: 'watch', delayMs: 0 });
    await provide(api);
  },

  phone: async ({ page, servers, safeAreaInsets }, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      const isExpected = message.text().startsWith(FAILED_REQUEST_PREFIX);
      if (isProblem && !isExpected) problems.push(message.text());
    });

    await provide(new TestPhone(page, servers.previewUrl, servers.apiUrl));
    expect(problems).toEqual([]);
  },
});

export { expect };
