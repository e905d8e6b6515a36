import type { Scan } from '@/types/api';
import { expect, test } from './support/fixtures';
import { openSoundScan, startRecording } from './support/soundScan';

test('10 s of brake noise gives probable causes with explanations', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createProAccount();
  await api.createBike(account);
  await page.clock.install();
  await phone.launch(account);
  await openSoundScan(phone);
  await page.getByRole('radio', { name: 'Brakes' }).click();
  await page.getByRole('radio', { name: 'Braking' }).click();

  await startRecording(page, phone, 10);
  await phone.tapButton('Stop recording');
  await phone.tapButton('Analyse');
  await phone.tapButton('Agree');

  await expect(page.getByRole('heading', { name: 'Probable causes' })).toBeVisible();
  const { items } = await api.send(account, 'GET', '/scans');
  const { issues }: Scan = await api.send(account, 'GET', `/scans/${items[0].id}`);
  await expect(phone.findText(issues[0].title)).toBeVisible();
  await expect(phone.findText(issues[0].explanation)).toBeVisible();
  await expect(phone.findText(/^We heard .*tone.*while the brake was on/)).toBeVisible();
});

test('a recording plays back before it is analysed', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  await api.createBike(account);
  await page.clock.install();
  await phone.launch(account);
  await openSoundScan(phone);
  await startRecording(page, phone, 6);
  await phone.tapButton('Stop recording');

  await phone.tapButton('Play recording');

  await expect(phone.findText(/^0:0[1-4]$/)).toBeVisible();
});

test('a stored recording plays from the server to its end', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const bike = await api.createBike(account);
  await api.createScan(account, bike, { component: 'drivetrain', sound: 'drivetrain-click' });
  await phone.launch(account);
  await phone.tapButton(/^Drivetrain noise/);

  await phone.tapButton('Play recording');

  await expect(phone.findText(/^0:0[1-9]$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();
});
