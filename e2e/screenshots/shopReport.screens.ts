import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { BikeHistory } from '../support/historyData';
import { openShopReport } from '../support/shopReportSteps';

test('the shop report when empty, offline, pending and failed', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const bike = await api.createBike(account);
  await phone.launch(account);
  await phone.tapButton(/Shop report/);
  await expect(phone.findText('Nothing to report yet')).toBeVisible();
  await captureScreen(page, 'shop-report-empty');

  await api.createScan(account, bike);
  await phone.launch(account);
  await phone.findText('Shop report').scrollIntoViewIfNeeded();
  await phone.goOffline();
  await captureScreen(page, 'shop-report-offline');

  await phone.goOnline();
  await page.route('**/thumbnail', () => {});
  await phone.tapButton(/Shop report/);
  await expect(phone.findText('Preparing your report…')).toBeVisible();
  await captureScreen(page, 'shop-report-pending');

  await page.unroute('**/thumbnail');
  await phone.restart();
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('Download failed');
    };
  });
  await phone.tapButton(/Shop report/);
  await expect(phone.findText(/Tap to try again/)).toBeVisible();
  await captureScreen(page, 'shop-report-failed');
});

test('a shop report of several pages', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const history = new BikeHistory(
    api,
    account,
    await api.createBike(account, { nickname: '<b>Ö & "x"</b>' }),
  );
  await history.addScan(88, 1, {
    component: 'brake_pads',
    wheelPosition: 'front',
    scenario: 'unsafe',
    note: 'Grinds <i>loudly</i> downhill.',
  });
  await history.addScan(52, 40, { component: 'tire_rear' });
  await history.addScan(20, 9, { component: 'cassette' });
  for (let index = 0; index < 16; index++) {
    await history.addChainMeasurement(0.42 - index * 0.02, 2 + index * 7);
    await history.addReplacement(
      'tire_front',
      20 + index * 40,
      `Marathon Plus & a new tube.\nPaid €${30 + index}.`,
    );
  }
  await phone.launch(account);

  const report = await openShopReport(page);

  await report.pdf({ path: 'screenshots/shop-report.pdf', format: 'A4' });
});
