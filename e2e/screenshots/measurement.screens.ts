import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { measureFrontRotor, selectOption } from '../support/measurementSteps';

async function captureFormEnd(page: Page, name: string) {
  const readingField = page.getByRole('textbox').last();
  await readingField.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, name);
}

test.describe('a bike with a chain and disc brakes', () => {
  test.beforeEach(async ({ api, phone }) => {
    const account = await api.createAccount();
    await api.createBike(account, { nickname: 'The big blue cargo bike for school days' });
    await phone.launch(account);
  });

  test('each way to measure', async ({ page, phone }) => {
    await phone.tapButton(/Measure a part/);
    await captureScreen(page, 'measurement-chain');
    await captureFormEnd(page, 'measurement-chain-checker');
    await selectOption(page, 'Ruler');
    await page.getByLabel('Length of 12 links').fill('306');
    await captureFormEnd(page, 'measurement-chain-ruler');

    await selectOption(page, 'Disc pads');
    await captureFormEnd(page, 'measurement-pads-undecided');
    await selectOption(page, /Shimano/);
    await page.getByLabel('Lining thickness').fill('1,8');
    await captureFormEnd(page, 'measurement-pads-lining');
    await selectOption(page, 'Front');
    await selectOption(page, 'Lining and plate');
    await phone.tapButton('Check wear');
    await captureFormEnd(page, 'measurement-pads-plate-refused');
    await selectOption(page, /SRAM/);
    await captureFormEnd(page, 'measurement-pads-with-plate');
  });

  test('refused input', async ({ page, phone }) => {
    await measureFrontRotor(page, '18');
    await captureFormEnd(page, 'measurement-implausible');

    await selectOption(page, 'Disc pads');
    await phone.tapButton('Check wear');
    await captureScreen(page, 'measurement-incomplete');

    await selectOption(page, 'Rotor');
    await selectOption(page, /Another figure/);
    await page.getByLabel('Minimum thickness').fill('1.7');
    await page.getByLabel('Thickness when new').fill('2');
    await captureScreen(page, 'measurement-custom-limit');

    await phone.tapButton('Close');
    await expect(phone.findText('Discard this measurement?')).toBeVisible();
    await captureScreen(page, 'measurement-discard');
  });

  test('a measurement offline, then its Result', async ({ page, phone }) => {
    await expect(phone.findText('Measure a part')).toBeVisible();
    await phone.goOffline();
    await measureFrontRotor(page, '1.45');
    await expect(phone.findText('Will analyse when online')).toBeVisible();
    await captureScreen(page, 'measurement-offline');

    await phone.goOnline();
    await expect(phone.findText('Danger')).toBeVisible();
    await captureScreen(page, 'measurement-result');
  });

  test('a measurement that is uploading', async ({ page, phone }) => {
    await page.route('**/scans/measurements', () => {});
    await measureFrontRotor(page, '1.7');
    await expect(phone.findText('Uploading')).toBeVisible();
    await captureScreen(page, 'measurement-analysing');
  });
});

test('a bike that changes while the form is open', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account);
  await phone.launch(account);
  await phone.tapButton(/Measure a part/);

  await phone.goOffline();
  const data = { brakeType: 'rim', driveType: 'belt' };
  await api.send(account, 'PATCH', `/bikes/${bike.id}`, { data });
  await phone.goOnline();
  await expect(phone.findText('Nothing to measure')).toBeVisible();
  await captureScreen(page, 'measurement-no-parts');

  await phone.goOffline();
  await api.send(account, 'DELETE', `/bikes/${bike.id}`);
  await phone.goOnline();
  await expect(phone.findText('This bike was deleted')).toBeVisible();
  await captureScreen(page, 'measurement-bike-deleted');
});
