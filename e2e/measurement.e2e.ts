import { expect, test } from './support/fixtures';
import { measureFrontRotor } from './support/measurementSteps';

const BANNER = 'Do not ride until fixed';

test('a rotor past its limit gives Danger, the banner and a guide without the model or a scan', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await api.setModelReply({ scenario: 'server_error' });
  await phone.launch(account);

  await measureFrontRotor(page, '1,45');

  await expect(phone.findText(/^0\.05\smm past the limit$/)).toBeVisible();
  await expect(phone.findText('Danger')).toBeVisible();
  await expect(phone.findText(BANNER)).toBeVisible();
  await phone.tapButton('Repair guide');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await phone.restart();
  await expect(phone.findText('3 scans left')).toBeVisible();
  expect((await api.send(account, 'GET', '/me')).usage.scansUsed).toBe(0);
});

test('a later good photo leaves the banner and Danger of a measurement on Home', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await phone.launch(account);
  await measureFrontRotor(page, '1.45');
  await expect(phone.findText(/past the limit$/)).toBeVisible();

  await api.createScan(account, bike, { component: 'rotor_front', scenario: 'good' });
  await phone.launch(account);

  await expect(phone.findText('2 scans left')).toBeVisible();
  await expect(phone.findText(BANNER)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Front rotor.*Danger/ })).toBeVisible();
});

test('a measurement made offline finishes unaided when the connection returns', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await expect(phone.findText('Measure a part')).toBeVisible();
  await phone.goOffline();
  await measureFrontRotor(page, '1.75');
  await expect(phone.findText('Will analyse when online')).toBeVisible();

  await phone.goOnline();

  await expect(phone.findText(/^0\.25\smm left before the limit$/)).toBeVisible();
  await expect(phone.findText('Good')).toBeVisible();
});
