import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { analyseWithConsent, pickLibraryPhoto, previewPhoto } from '../support/photoScan';

const LONG_NICKNAME = 'The big blue school-run and shopping rig';

test('part picker, camera and preview', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account, { nickname: LONG_NICKNAME });
  await phone.launch(account);
  await phone.tapButton('Photo scan');
  await captureScreen(page, 'photo-picker');

  await page.getByRole('radio', { name: 'Brake pads' }).click();
  await phone.tapButton('Open camera');
  await captureScreen(page, 'photo-picker-wheel-missing');

  await page.getByRole('radio', { name: 'Other' }).click();
  await captureScreen(page, 'photo-picker-other');

  await page.getByRole('radio', { name: 'Chain' }).click();
  await phone.tapButton('Open camera');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await phone.tapButton('Turn torch on');
  await captureScreen(page, 'photo-camera');

  await pickLibraryPhoto(page, phone, await api.fetchSamplePhoto('chain'));
  await page.getByRole('textbox', { name: 'Note' }).fill('It skips on hills since the rain.');
  await captureScreen(page, 'photo-preview');

  await phone.tapButton('Analyse');
  await captureScreen(page, 'photo-consent');

  await phone.tapButton('Not now');
  await phone.tapButton('Back');
  await phone.tapButton('Close');
  await captureScreen(page, 'photo-discard');
});

test('camera permission denied', async ({ api, context, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await context.grantPermissions([]);
  await context.clearPermissions();
  await phone.launch(account);
  await phone.tapButton('Photo scan');
  await phone.tapButton('Open camera');
  await expect(phone.findText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'photo-camera-denied');
});

test('unreadable photo', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  const photo = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('broken') };
  await previewPhoto(page, phone, 'Chain', photo);
  await expect(phone.findText('We can’t use this photo')).toBeVisible();
  await captureScreen(page, 'photo-unreadable');
});

test('offline, analysing and timeout', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await api.setModelReply({ scenario: 'slow' });
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.launch(account);
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));
  await phone.goOffline();
  await analyseWithConsent(phone);
  await expect(phone.findText('Waiting to upload')).toBeVisible();
  await captureScreen(page, 'analysis-offline');

  await phone.goOnline();
  await expect(phone.findText('Uploaded')).toBeVisible();
  await captureScreen(page, 'analysis-in-progress');

  await page.clock.fastForward(45_000);
  await expect(page.getByRole('button', { name: 'Save for later' })).toBeVisible();
  await captureScreen(page, 'analysis-timeout');
});

test('failed analyses', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  const photo = await api.fetchSamplePhoto('chain');
  await api.setModelReply({ scenario: 'unrecognised', delayMs: 0 });
  await phone.launch(account);
  await previewPhoto(page, phone, 'Chain', photo);
  await analyseWithConsent(phone);
  await expect(phone.findText('We couldn’t make out the part')).toBeVisible();
  await captureScreen(page, 'analysis-unrecognised');

  await api.setModelReply({ scenario: 'server_error', delayMs: 0 });
  await phone.tapButton('Retake photo');
  await pickLibraryPhoto(page, phone, photo);
  await phone.tapButton('Analyse');
  await expect(phone.findText('The analysis didn’t finish')).toBeVisible();
  await captureScreen(page, 'analysis-model-failure');
});

test('upload refused for quota', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await phone.launch(account);
  await previewPhoto(page, phone, 'Chain', await api.fetchSamplePhoto('chain'));
  for (let index = 0; index < 3; index++) await api.createScan(account, bike);
  await analyseWithConsent(phone);
  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
  await captureScreen(page, 'analysis-refused');
});
