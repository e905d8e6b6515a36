import { randomUUID } from 'node:crypto';
import type { Scan } from '@/types/api';
import { expect, test } from './support/fixtures';
import { analyseWithConsent, chooseMenuItem, previewPhoto } from './support/photoScan';
import type { TestApi } from './support/testApi';

async function createAccountWithScans(api: TestApi, scanCount: number) {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  for (let index = 0; index < scanCount; index++) await api.createScan(account, bike);
  return account;
}

test('a new rider gets a diagnosis of a chain photo and has 2 scans left', async ({
  api,
  page,
  phone,
}) => {
  await phone.launch();
  await phone.tapButton(/Create an account/);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await phone.tapButton('Sign up');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Commuter');
  await phone.tapButton('Add bike');
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));

  await analyseWithConsent(phone);

  await expect(page.getByRole('heading', { name: 'Likely issues' })).toBeVisible();
  await expect(phone.findText('Watch')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^(Safe|Ride with caution)$/ })).toBeVisible();
  await expect(phone.findText(/^(Very likely|Likely|Possible)$/).first()).toBeVisible();
  await expect(phone.findText(/^(Monitor|Service soon)$/).first()).toBeVisible();
  await phone.tapButton('Back');
  await expect(page.getByRole('button', { name: 'Sound scan' })).toBeVisible();
  await expect(phone.findText('2 scans left')).toBeVisible();
});

test('a photo from the camera is analysed with its note', async ({ api, page, phone }) => {
  await phone.launch(await createAccountWithScans(api, 0));
  await phone.tapButton('Photo scan');
  await phone.tapButton('Open camera');
  // The first frames of Chromium's fake camera are black.
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.5);
  await phone.tapButton('Take photo');
  await page.getByRole('textbox', { name: 'Note' }).fill('It skips on hills');

  await analyseWithConsent(phone);

  await expect(page.getByRole('heading', { name: 'Your note' })).toBeVisible();
  await expect(phone.findText('It skips on hills')).toBeVisible();
});

test('Analyse opens the Paywall and uploads nothing when no scan is left', async ({
  api,
  page,
  phone,
}) => {
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().includes('/scans'))
      uploadUrls.push(request.url());
  });
  await phone.launch(await createAccountWithScans(api, 3));
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));

  await phone.tapButton('Analyse');

  await expect(page.getByRole('heading', { name: 'Wearline Pro' })).toBeVisible();
  await phone.tapButton('Close');
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('the photo that opened the Paywall is analysed after a purchase', async ({
  api,
  page,
  phone,
}) => {
  await phone.launch(await createAccountWithScans(api, 3));
  await previewPhoto(page, phone, 'Cassette', await api.fetchSamplePhoto('cassette'));
  await phone.tapButton('Analyse');

  await phone.tapButton('Purchase');
  await analyseWithConsent(phone);

  await expect(page.getByRole('heading', { name: 'Likely issues' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Cassette' })).toBeVisible();
});

test('an unrecognised photo asks for a retake and uses no scan', async ({ api, page, phone }) => {
  await phone.launch(await createAccountWithScans(api, 1));
  await api.setModelReply({ scenario: 'unrecognised', delayMs: 0 });
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));

  await analyseWithConsent(phone);

  await expect(page.getByRole('button', { name: 'Retake photo' })).toBeVisible();
  await phone.restart();
  await expect(phone.findText('2 scans left')).toBeVisible();
});

test('a photo taken offline is analysed when the connection returns', async ({
  api,
  page,
  phone,
}) => {
  const photo = await api.fetchSamplePhoto('rotor_front');
  await phone.launch(await createAccountWithScans(api, 0));
  await expect(phone.findText('3 scans left')).toBeVisible();
  await phone.goOffline();
  await previewPhoto(page, phone, 'Front rotor', photo);
  await analyseWithConsent(phone);
  await expect(phone.findText('Will analyse when online')).toBeVisible();

  await phone.goOnline();

  await expect(page.getByRole('heading', { name: 'Likely issues' })).toBeVisible();
});

test('a model reply of danger and safe is shown as caution', async ({ api, page, phone }) => {
  await phone.launch(await createAccountWithScans(api, 0));
  await api.setModelReply({ scenario: 'danger_with_safe', delayMs: 0 });
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));

  await analyseWithConsent(phone);

  await expect(page.getByRole('heading', { name: 'Ride with caution' })).toBeVisible();
  await expect(phone.findText('Danger')).toBeVisible();
});

test('a scan moves to another bike', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const { id: scanId } = await api.createScan(account, await api.createBike(account));
  const otherBike = await api.createBike(account, { nickname: 'Weekender' });
  await phone.launch(account);
  await phone.tapButton(/^Chain/);

  await chooseMenuItem(page, phone, 'Move to another bike');
  await page.getByRole('radio', { name: 'Weekender' }).click();
  await phone.tapButton('Move scan');

  await expect(phone.findText(/^Today, .* · Weekender$/)).toBeVisible();
  const movedScan: Scan = await api.send(account, 'GET', `/scans/${scanId}`);
  expect(movedScan.bikeId).toBe(otherBike.id);
});

test('confirming a repair on a later good Result clears the unsafe banner', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  await api.createScan(account, await api.createBike(account), { scenario: 'unsafe' });
  await api.setModelReply({ scenario: 'good', delayMs: 0 });
  await phone.launch(account);
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));
  await analyseWithConsent(phone);

  await phone.tapButton('Replaced');

  await expect.poll(() => api.send(account, 'GET', '/service-records')).toHaveLength(1);
  await phone.restart();
  await expect(page.getByRole('button', { name: /^Chain · Good/ })).toBeVisible();
  await expect(phone.findText('Do not ride until fixed')).toBeHidden();
});
