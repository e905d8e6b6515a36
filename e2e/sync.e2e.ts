import type { Page } from '@playwright/test';
import type { Scan } from '@/types/api';
import { expect, test } from './support/fixtures';
import { getStep, openGuide } from './support/guide';
import { analyseWithConsent, previewPhoto } from './support/photoScan';
import type { TestApi } from './support/testApi';

/** The server handles the next upload, and the connection drops before its response arrives. */
async function dropNextUploadResponse(page: Page, api: TestApi) {
  await page.evaluate((uploadUrl) => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method: string, url: string | URL) {
      open.call(this, method, url, true);
      if (method !== 'POST' || url !== uploadUrl) return;
      XMLHttpRequest.prototype.open = open;
      this.addEventListener('load', (event) => this.onerror?.(event));
    };
  }, `${api.url}/scans`);
}

test('a lost upload response gives one scan and uses one free scan', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));
  await dropNextUploadResponse(page, api);
  let uploadCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url() === `${api.url}/scans`) uploadCount += 1;
  });

  await analyseWithConsent(phone);
  await expect(page.getByRole('heading', { name: 'Likely issues' })).toBeVisible();

  expect(uploadCount).toBe(2);
  expect((await api.send(account, 'GET', '/scans')).items).toHaveLength(1);
  expect((await api.send(account, 'GET', '/me')).usage.scansUsed).toBe(1);
});

test('a step completed offline loses to a later change from a second phone', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  const { id, guide } = await api.createScan(account, await api.createBike(account));
  await phone.launch(account);
  await openGuide(phone);
  await expect(getStep(page, 1)).toBeVisible();
  await phone.goOffline();
  await getStep(page, 1).check();
  const steps = [{ id: guide?.steps[0]?.id, done: false, updatedAt: new Date().toISOString() }];
  await api.send(account, 'PATCH', `/guides/${guide?.id}/steps`, { data: { steps } });

  const syncResponse = page.waitForResponse('**/steps');
  await phone.goOnline();
  await syncResponse;

  await expect(getStep(page, 1)).not.toBeChecked();
  const scan: Scan = await api.send(account, 'GET', `/scans/${id}`);
  expect(scan.guide?.steps[0]?.done).toBe(false);
});

test('a scan deleted on a second phone leaves Home on reconnection', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  await phone.launch(account);
  await expect(page.getByRole('button', { name: /^Chain.*Watch/ })).toBeVisible();
  await phone.goOffline();
  await api.send(account, 'DELETE', `/scans/${scan.id}`);

  await phone.goOnline();

  await expect(phone.findText(/^No scans yet/)).toBeVisible();
});
