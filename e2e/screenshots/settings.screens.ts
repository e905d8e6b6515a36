import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { fillFields } from '../support/forms';
import { storeQueuedScans } from '../support/historyData';

const LONG_NICKNAME = 'Grandmother’s long-tail cargo bike no. 2';

test('a free account and its bikes', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createScan(account, await api.createBike(account));
  await api.createBike(account, { nickname: LONG_NICKNAME, make: 'Riese & Müller' });
  await phone.launch(account);
  await phone.openTab('Settings');
  await expect(phone.findText(/2 of 3 scans left/)).toBeVisible();
  await captureScreen(page, 'settings-free');

  await phone.swipeRowLeft(/^Commuter/);
  await captureScreen(page, 'bikes-swiped');
  await phone.tapButton('Delete');
  await captureScreen(page, 'bikes-delete');
  await phone.tapButton('Cancel');

  await phone.tapButton(/^Grandmother/);
  await captureScreen(page, 'bikes-edit');
  await fillFields(page, { Nickname: `${LONG_NICKNAME}, red` });
  await phone.tapButton('Save bike');
  await captureScreen(page, 'bikes-edit-invalid');
  await phone.tapButton('Close');
  await captureScreen(page, 'bikes-discard');
  await phone.tapButton('Discard');

  await phone.tapButton('Add a bike');
  await captureScreen(page, 'bikes-add');
});

test('a bike that another phone deletes', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await api.createBike(account, { nickname: 'Weekender' });
  await phone.launch(account);
  await phone.openTab('Settings');
  await phone.tapButton(/^Commuter/);

  await phone.goOffline();
  await api.send(account, 'DELETE', `/bikes/${bike.id}`);
  await phone.goOnline();
  await expect(phone.findText('This bike was deleted')).toBeVisible();
  await captureScreen(page, 'bikes-deleted');
});

test('a Pro account and its password', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  await api.createBike(account);
  await phone.launch(account);
  await phone.openTab('Settings');
  await expect(phone.findText(/^Active until/)).toBeVisible();
  await captureScreen(page, 'settings-pro');

  await phone.findText(/^Wearline \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await phone.tapButton('Delete account');
  await captureScreen(page, 'settings-delete-account');
  await phone.tapButton('Cancel');

  await phone.tapButton('Change password');
  await captureScreen(page, 'settings-password');
  await fillFields(page, { 'New password': randomUUID() });
  await phone.tapButton('Save password');
  await expect(phone.findText('First confirm that it’s you')).toBeVisible();
  await captureScreen(page, 'settings-password-reauthentication');
  await fillFields(page, { 'Current password': randomUUID() });
  await phone.tapButton('Save password');
  await expect(phone.findText('That isn’t your current password.')).toBeVisible();
  await captureScreen(page, 'settings-password-wrong');
});

test('signing out with an unsent scan', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await phone.launch(account);
  await phone.waitUntilStored(bike.id);
  await phone.goOffline();
  await storeQueuedScans(page, account, bike, [{ component: 'chain', errorCode: null }]);
  await phone.restart();
  await phone.openTab('Settings');

  await phone.tapButton('Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('loading and offline without a cache', async ({ api, page, phone }) => {
  await page.route(`${api.url}/**`, () => {});
  await phone.launch(await api.createAccount());
  await phone.openTab('Settings');
  await captureScreen(page, 'settings-loading');

  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Settings');
  await expect(phone.findText('Your bikes didn’t load')).toBeVisible();
  await captureScreen(page, 'settings-offline');
});
