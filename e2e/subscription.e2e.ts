import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createReceipt } from './support/testApi';
import type { TestPhone } from './support/testPhone';

async function expectProBadgeOnHome(page: Page, phone: TestPhone) {
  await phone.openTab('Home');
  await expect(page.getByRole('button', { name: 'Photo scan', exact: true })).toBeVisible();
  await expect(phone.findText('Pro').first()).toBeVisible();
  await expect(phone.findText('3 scans left')).toBeHidden();
}

test('Restore after a reinstall brings back a purchase that only the store knows', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account, { storeReceipt: createReceipt() });
  await expect(phone.findText('3 scans left')).toBeVisible();
  await phone.openTab('Settings');

  await phone.tapButton('Get Pro');
  await phone.tapButton('Restore');

  await expectProBadgeOnHome(page, phone);
});

test('Restore after a reinstall confirms a purchase that only the server knows', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createProAccount();
  await api.createBike(account);
  // Without this, the launch itself would bring the badge back.
  await page.route(`${api.url}/me`, (route) => route.abort());
  await phone.launch(account);
  await phone.openTab('Settings');
  await expect(phone.findText(/^Your plan didn’t load/)).toBeVisible();
  await page.unroute(`${api.url}/me`);

  await phone.tapButton('Restore purchase');

  await expect(phone.findText('Pro is restored')).toBeVisible();
  await expectProBadgeOnHome(page, phone);
});

test('a purchase from Sound scan continues to the Sound scan', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await expect(phone.findText('3 scans left')).toBeVisible();

  await phone.tapButton('Sound scan');
  await phone.tapButton('Purchase');

  await expect(page.getByRole('heading', { name: 'Sound scan' })).toBeVisible();
  expect((await api.send(account, 'GET', '/me')).isPro).toBe(true);
});

test('a receipt that did not reach the server is delivered at the next launch', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await page.route(`${api.url}/subscription`, (route) => route.abort());
  await phone.launch(account);
  await phone.openTab('Settings');
  await phone.tapButton('Get Pro');
  const lostRequest = page.waitForRequest(`${api.url}/subscription`);
  await phone.tapButton('Purchase');
  await expect(phone.findText('Paid, but Pro isn’t on yet')).toBeVisible();
  await page.unroute(`${api.url}/subscription`);

  // A real store remembers the purchase across a restart; the fake one is in memory.
  await phone.launch(account, { installedReceipt: (await lostRequest).postDataJSON().receipt });

  await expectProBadgeOnHome(page, phone);
});
