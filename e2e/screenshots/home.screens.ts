import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { BikeHistory, suspendScanList } from '../support/historyData';

const FRONT_PADS = { component: 'brake_pads', wheelPosition: 'front' };

test('Home without scans', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await expect(phone.findText(/^No scans yet/)).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home and History while loading and after an error', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  const failRequests = await suspendScanList(page);
  await phone.launch(account);
  await expect(phone.findText('Commuter')).toBeVisible();
  await captureScreen(page, 'home-loading');
  await phone.openTab('History');
  await captureScreen(page, 'history-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'history-error');
  await phone.openTab('Home');
  await captureScreen(page, 'home-error');
});

test('Home with results', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const history = new BikeHistory(api, account, await api.createBike(account));
  await api.createBike(account, {
    nickname: 'The big blue cargo bike for school days',
    motorPosition: 'hub',
    brakeType: 'rim',
    driveType: 'belt',
  });
  await history.addScan(88, 0, { ...FRONT_PADS, scenario: 'unsafe' });
  await history.addScan(55, 3);
  await history.addScan(31, 100, { component: 'cassette' });
  await history.addScan(24, 15, { component: 'tire_rear' });
  await history.addReplacement('tire_front', 8);
  await phone.launch(account);
  await expect(phone.findText('Do not ride until fixed')).toBeVisible();
  await captureScreen(page, 'home-unsafe');

  await history.addScan(12, 0, FRONT_PADS);
  await phone.launch(account);
  await phone
    .findText('Not fixed')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 120);
  await captureScreen(page, 'home-parts');
  await phone.findText('Measure a part').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-tools');

  await phone.tapButton('Commuter, change bike');
  await captureScreen(page, 'home-bike-selector');
  await page.getByRole('radio', { name: /cargo bike/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'home-other-bike-unsafe');
});

test('Home with unfinished scans', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await phone.launch(account);
  await phone.waitUntilStored('scan-summaries');
  await phone.goOffline();
  const queuedScans = [
    { component: 'rotor_front', errorCode: null },
    { component: 'chain', errorCode: null },
    { component: 'cassette', errorCode: 'quota_exceeded' },
  ].map((fields) => ({
    id: crypto.randomUUID(),
    userId: account.user.id,
    bikeId: bike.id,
    kind: 'photo',
    createdAt: new Date().toISOString(),
    ...fields,
  }));
  await page.evaluate(
    (value) => localStorage.setItem('wearline:store:scan-queue', value),
    JSON.stringify({ state: { queuedScans }, version: 1 }),
  );
  await phone.restart();
  await expect(phone.findText('Will analyse when online')).toBeVisible();
  await captureScreen(page, 'home-unfinished');

  await phone.tapButton(/Will analyse when online/);
  await captureScreen(page, 'home-unfinished-list');
  await phone.tapButton('Close');
  await phone.openTab('History');
  await captureScreen(page, 'history-offline');
});
