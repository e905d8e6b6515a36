import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { analyseWithConsent, chooseMenuItem, previewPhoto } from '../support/photoScan';
import { getDateDaysAgo } from '../support/testApi';

const SCAN_DETAIL_URL = /\/scans\/[\w-]+$/;

test('result, photo viewer and menu', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await api.createBike(account, { nickname: 'The big blue school-run and shopping rig' });
  await api.createBike(account, { nickname: 'Weekender', driveType: 'belt' });
  await api.createScan(account, bike, { note: 'It skips on hills since the rain.' });
  await phone.launch(account);
  await phone.tapButton(/^Chain/);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(page, 'result-watch');

  await phone.findText(/^AI model/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'result-end');

  await phone.tapButton('View photo full screen');
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(page, 'result-photo');
  await phone.tapButton('Close');

  await phone.tapButton('More options');
  await expect(page.getByRole('menuitem', { name: 'Delete scan' })).toBeVisible();
  await captureScreen(page, 'result-menu');

  await page.getByRole('menuitem', { name: 'Move to another bike' }).click();
  await page.getByRole('radio', { name: 'The big blue' }).click();
  await captureScreen(page, 'result-move');

  await page.getByRole('radio', { name: 'Weekender' }).click();
  await captureScreen(page, 'result-move-refused');
});

test('unsafe result and its repair', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account, {
    nickname: 'The big blue school-run and shopping rig',
  });
  const component = 'rotor_front';
  await api.createScan(account, bike, {
    component,
    scenario: 'unsafe',
    createdAt: getDateDaysAgo(3),
  });
  await phone.launch(account);
  await phone.tapButton(/^Front rotor/);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(page, 'result-unsafe');

  await chooseMenuItem(page, phone, 'Delete scan');
  await captureScreen(page, 'result-delete-unsafe');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');

  await api.setModelReply({ scenario: 'good', delayMs: 0 });
  await previewPhoto(page, phone, 'Front rotor', await api.fetchSamplePhoto(component));
  await analyseWithConsent(phone);
  await expect(phone.findText('Was the earlier problem fixed?')).toBeVisible();
  await captureScreen(page, 'result-earlier-problem');

  await phone.tapButton('Replaced');
  await captureScreen(page, 'result-good');

  await phone.tapButton('Back');
  await phone.openTab('History');
  await phone.tapButton(/^Front rotor.*Danger/);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(page, 'result-repaired');
});

test('long model text', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  const title = 'Several outer plates near the quick link have hairline cracks around their pins';
  const paragraph = `${title}. `.repeat(4);
  await page.route(SCAN_DETAIL_URL, async (route) => {
    const json = {
      ...scan,
      safetyRisk: 'caution',
      safetySummary: paragraph,
      modelName: 'organisation/vision-language-model-72b-instruct-2027-01-quantised',
      issues: [{ ...scan.issues[0], title, explanation: paragraph }],
      actionItems: [{ ...scan.actionItems[0], text: `${title}, so replace the chain.` }],
    };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await phone.launch(account);
  await phone.tapButton(/^Chain/);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(page, 'result-long-text');

  await phone.findText(/^AI model/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'result-long-text-end');
});

test('loading, offline and deleted', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  await page.route(SCAN_DETAIL_URL, () => {});
  await phone.launch(account);
  await phone.tapButton(/^Chain/);
  await captureScreen(page, 'result-loading');

  await phone.waitUntilStored(scan.id);
  await phone.goOffline();
  await phone.restart();
  await phone.tapButton(/^Chain/);
  await expect(phone.findText('No connection')).toBeVisible();
  await captureScreen(page, 'result-not-cached');

  await page.unroute(SCAN_DETAIL_URL);
  await page.route('**/media', (route) => route.abort());
  await phone.goOnline();
  await expect(phone.findText('The photo didn’t load')).toBeVisible();
  await phone.goOffline();
  await expect(phone.findText('The photo will show when you’re online')).toBeVisible();
  await captureScreen(page, 'result-offline');

  await api.send(account, 'DELETE', `/scans/${scan.id}`);
  await phone.goOnline();
  await expect(phone.findText('This scan is gone')).toBeVisible();
  await captureScreen(page, 'result-deleted');
});
