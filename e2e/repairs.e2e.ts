import { expect, test } from './support/fixtures';
import { BikeHistory } from './support/historyData';

const BANNER = 'Do not ride until fixed';
const UNSAFE_PADS = { component: 'brake_pads', wheelPosition: 'front', scenario: 'unsafe' };

test('a replacement recorded offline with no scans left clears the banner across a restart and a sync', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await api.createScan(account, bike);
  await api.createScan(account, bike);
  const unsafeScan = await api.createScan(account, bike, UNSAFE_PADS);
  const newPadsRow = page.getByRole('button', { name: /^Front brake pads.*New/ });
  await phone.launch(account);
  await phone.waitUntilStored(unsafeScan.issues[0].id);
  await phone.goOffline();

  await phone.findText(BANNER).click();
  await phone.tapButton('I fixed this');
  await phone.tapButton('Save repair');
  await phone.tapButton('Back');
  await expect(newPadsRow).toBeVisible();
  await expect(phone.findText(BANNER)).toBeHidden();

  await phone.waitUntilStored('create_service_record');
  await phone.restart();
  await expect(newPadsRow).toBeVisible();
  await expect(phone.findText(BANNER)).toBeHidden();

  await phone.goOnline();
  await expect
    .poll(() => api.send(account, 'GET', '/service-records'))
    .toMatchObject([{ scanId: unsafeScan.id, serviceAction: 'replaced' }]);
  await phone.launch(account);
  await expect(newPadsRow).toBeVisible();
  await expect(phone.findText(BANNER)).toBeHidden();
});

test('editing a repair leaves one record on the server, with the new note', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  const history = new BikeHistory(api, account, await api.createBike(account));
  const { performedAt } = await history.addReplacement('chain', 5, 'Old note');
  await phone.launch(account);
  await phone.openTab('History');
  await phone.findText('Chain replaced').click();

  await page.getByLabel('Note (optional)').fill('New note');
  await phone.tapButton('Save repair');

  await expect
    .poll(() => api.send(account, 'GET', '/service-records'))
    .toMatchObject([{ note: 'New note', performedAt }]);
});
