import type { Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { BikeHistory } from '../support/historyData';
import { pickLibraryPhoto } from '../support/photoScan';
import type { TestApi } from '../support/testApi';
import type { TestPhone } from '../support/testPhone';

async function openPaywall(
  api: TestApi,
  phone: TestPhone,
  previewOptions?: Parameters<TestPhone['launch']>[1],
) {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account, previewOptions);
  await phone.openTab('Settings');
  await phone.tapButton('Get Pro');
}

test('from the plans to Pro', async ({ api, page, phone }) => {
  await openPaywall(api, phone);
  await expect(phone.findText('Annual')).toBeVisible();
  await captureScreen(page, 'paywall-plans');

  await phone.tapButton('Restore');
  await expect(phone.findText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  const heldRoute = new Promise<Route>((resolve) => page.route(`${api.url}/subscription`, resolve));
  await phone.tapButton('Purchase');
  await captureScreen(page, 'paywall-purchasing');

  await (await heldRoute).abort();
  await expect(phone.findText('Paid, but Pro isn’t on yet')).toBeVisible();
  await captureScreen(page, 'paywall-receipt-undelivered');

  await page.unroute(`${api.url}/subscription`);
  await phone.tapButton('Send receipt again');
  await expect(phone.findText('Pro is on')).toBeVisible();
  await captureScreen(page, 'paywall-success');
});

for (const [billingOutcome, title] of [
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
]) {
  test(`a ${billingOutcome} purchase`, async ({ api, page, phone }) => {
    await openPaywall(api, phone, { billingOutcome });
    await phone.tapButton('Purchase');
    await expect(phone.findText(title)).toBeVisible();
    await captureScreen(page, `paywall-${billingOutcome}`);
  });
}

test('loading, store unavailable and offline', async ({ api, page, phone }) => {
  await openPaywall(api, phone, { billingDelayMs: '600000' });
  await captureScreen(page, 'paywall-loading');

  await openPaywall(api, phone, { billingOutcome: 'store_unavailable' });
  await expect(phone.findText('The store isn’t available')).toBeVisible();
  await captureScreen(page, 'paywall-store-unavailable');

  await openPaywall(api, phone);
  await expect(phone.findText('Annual')).toBeVisible();
  await phone.goOffline();
  await captureScreen(page, 'paywall-offline');
});

test('opened by Sound scan and by the quota', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  for (const component of ['chain', 'cassette', 'tire_rear']) {
    await api.createScan(account, bike, { component });
  }
  await phone.launch(account);
  await expect(phone.findText('0 scans left')).toBeVisible();

  await phone.tapButton('Sound scan');
  await expect(phone.findText('Annual')).toBeVisible();
  await captureScreen(page, 'paywall-sound');
  await phone.tapButton('Close');

  await phone.tapButton('Photo scan');
  await page.getByRole('radio', { name: 'Chain' }).click();
  await pickLibraryPhoto(page, phone, await api.fetchSamplePhoto('chain'));
  await phone.tapButton('Analyse');
  await expect(phone.findText('Annual')).toBeVisible();
  await captureScreen(page, 'paywall-quota');
});

test('opened by the shop report and by the forecast', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const history = new BikeHistory(api, account, await api.createBike(account));
  await history.addScan(20, 60);
  await history.addScan(35, 30);
  await history.addScan(50, 0);
  await phone.launch(account);

  await phone.tapButton(/Shop report/);
  await expect(phone.findText('Annual')).toBeVisible();
  await captureScreen(page, 'paywall-report');

  await phone.tapButton('Close');
  await phone.openTab('History');
  await page.getByRole('radio', { name: 'Chain' }).click();
  await captureScreen(page, 'history-forecast-locked');

  await phone.tapButton(/with Pro/);
  await expect(phone.findText('Annual')).toBeVisible();
  await captureScreen(page, 'paywall-forecast');
});
