import type { Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openSoundScan, startRecording } from '../support/soundScan';

test('recording', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  await api.createBike(account);
  await page.clock.install();
  await phone.launch(account);
  await openSoundScan(phone);
  await page.getByRole('radio', { name: 'Pedalling' }).click();
  await captureScreen(page, 'sound-setup');

  await startRecording(page, phone, 0);
  await phone.tapButton('Stop recording');
  await expect(phone.findText('That was too short')).toBeVisible();
  await captureScreen(page, 'sound-too-short');

  await startRecording(page, phone, 6);
  await captureScreen(page, 'sound-recording');

  await page.clock.fastForward(30_000);
  await expect(page.getByRole('button', { name: 'Analyse' })).toBeVisible();
  await captureScreen(page, 'sound-review');

  await phone.tapButton('Close');
  await captureScreen(page, 'sound-discard-confirmation');
  await phone.tapButton('Keep editing');

  const heldUpload = new Promise<Route>((resolve) => void page.route('**/scans', resolve));
  await phone.tapButton('Analyse');
  await phone.tapButton('Agree');
  await expect(phone.findText('Uploading')).toBeVisible();
  await captureScreen(page, 'sound-analysing');

  await (await heldUpload).continue();
  await phone.tapButton('Play recording');
  await expect(phone.findText(/^0:0[2-5]$/)).toBeVisible();
  await captureScreen(page, 'sound-result-playing');
});

test('problems', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  await api.createBike(account, { nickname: 'The long-tail cargo bike for school runs' });
  await page.clock.install();
  await phone.launch(account);
  await openSoundScan(phone);
  await page.getByRole('radio', { name: 'Motor', exact: true }).click();
  await page.getByRole('radio', { name: 'With motor assist' }).click();
  await captureScreen(page, 'sound-setup-motor');

  await startRecording(page, phone, 12);
  // react-native-web derives AppState from the page's visibility.
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(phone.findText('The recording was interrupted')).toBeVisible();
  await captureScreen(page, 'sound-interrupted');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota was exceeded', 'QuotaExceededError');
    };
  });
  await phone.tapButton('Analyse');
  await phone.tapButton('Agree');
  await expect(phone.findText(/out of space/)).toBeVisible();
  await captureScreen(page, 'sound-storage-full');

  await page.route('**/dev/sample-sounds/*', (route) => route.abort());
  await phone.tapButton('Re-record');
  await startRecording(page, phone, 0);
  await phone.tapButton('Stop recording');
  await expect(phone.findText('We couldn’t record')).toBeVisible();
  await captureScreen(page, 'sound-recorder-failed');
});

test('microphone denied', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  await api.createBike(account);
  await phone.launch(account, { isMicrophoneDenied: 'true' });
  await openSoundScan(phone);
  await phone.tapButton('Start recording');
  await expect(phone.findText('Microphone access is off')).toBeVisible();
  await captureScreen(page, 'sound-microphone-denied');
});

test('result offline', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const bike = await api.createBike(account);
  const options = { component: 'brakes', sound: 'brake-squeal', noiseCondition: 'braking' };
  await api.createScan(account, bike, options);
  await phone.launch(account);
  await phone.tapButton(/^Brake noise/);
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();
  await phone.goOffline();
  await expect(phone.findText(/needs a connection/)).toBeVisible();
  await captureScreen(page, 'sound-result-offline');
});

test('unrecognised noise', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const options = { component: 'motor', sound: 'motor-hum', scenario: 'unrecognised' };
  await api.createScan(account, await api.createBike(account), options);
  await phone.launch(account);
  await phone.openTab('History');
  await phone.tapButton(/^Motor noise/);
  await expect(phone.findText('We couldn’t make out the noise')).toBeVisible();
  await captureScreen(page, 'sound-unrecognised');
});
