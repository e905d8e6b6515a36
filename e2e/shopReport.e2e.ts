import { expect, test } from './support/fixtures';
import { openShopReport } from './support/shopReportSteps';

const NICKNAME = '<b>Ö & "x"</b>';

test('the exported report shows the nickname as text and the finding with its photo', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createProAccount();
  const bike = await api.createBike(account, { nickname: NICKNAME });
  const scan = await api.createScan(account, bike, { component: 'tire_front', scenario: 'unsafe' });
  await phone.launch(account);

  const report = await openShopReport(page);

  await expect(report.getByRole('heading', { level: 1 })).toHaveText(NICKNAME);
  await expect(report.getByRole('article')).toContainText(scan.issues[0].explanation);
  await expect(report.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a report exported offline has the finding and says that its photo is missing', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createProAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  await phone.launch(account);
  await phone.waitUntilStored(scan.issues[0].id);
  await phone.goOffline();

  const report = await openShopReport(page);

  await expect(report.getByRole('article')).toContainText(scan.issues[0].explanation);
  await expect(report.getByRole('article')).toContainText('Photo missing');
});
