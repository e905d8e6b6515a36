import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { measureFrontRotor, selectOption } from '../support/measurementSteps';

async function captureFormEnd(page: Page, name: string) {
  const readingField = page.getByRole('textbox').last();
  await readingField.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, name);
}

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
  await page.getByLabel('Lining thickness').fill('2,8');
  await captureFormEnd(page, 'measurement-pads-lining');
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
  await expect(phone.findText('You measured')).toBeVisible();
  await captureScreen(page, 'measurement-result');
});
