import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { BikeHistory, storeQueuedScans, suspendScanList } from '../support/historyData';

const FRONT_PADS = { component: 'brake_pads', wheelPosition: 'front' };

test('Home without scans', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await expect(phone.findText(/^No scans yet/)).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home and History without bikes', async ({ api, page, phone }) => {
  await phone.launch(await api.createAccount());
  await phone.tapButton('Not now');
  await expect(phone.findText('No bikes yet')).toBeVisible();
  await captureScreen(page, 'home-no-bikes');

  await phone.openTab('History');
  await captureScreen(page, 'history-no-bikes');
});

test('Home and History after a year of riding', async ({ api, page, phone }) => {
  await phone.launch(await api.logInSeededAccount());
  await expect(phone.findText('Parts')).toBeVisible();
  await captureScreen(page, 'home-seeded');

  await phone.openTab('History');
  await expect(phone.findText('Trends')).toBeVisible();
  await captureScreen(page, 'history-seeded-timeline');

  await page.getByRole('radio', { name: 'Chain', exact: true }).click();
  await expect(phone.findText(/reaches Danger around/)).toBeVisible();
  await captureScreen(page, 'history-seeded');
});

test('Home after a render error', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  // React cannot render an object as text. It logs that error, which is expected here.
  await page.route(`${api.url}/bikes`, (route) =>
    route.fulfill({ json: [{ ...bike, nickname: {} }] }),
  );
  await page.addInitScript(() => {
    console.error = () => {};
  });

  await phone.launch(account);
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureScreen(page, 'error-boundary');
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
  await storeQueuedScans(page, account, bike, [
    { component: 'rotor_front', errorCode: null },
    { component: 'chain', errorCode: null },
    { component: 'cassette', errorCode: 'quota_exceeded' },
  ]);
  await phone.restart();
  await expect(phone.findText('Will analyse when online')).toBeVisible();
  await captureScreen(page, 'home-unfinished');

  await phone.tapButton(/Will analyse when online/);
  await captureScreen(page, 'home-unfinished-list');
  await phone.tapButton('Close');
  await phone.openTab('History');
  await captureScreen(page, 'history-offline');
});
