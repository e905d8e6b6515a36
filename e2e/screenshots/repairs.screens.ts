import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { selectOption } from '../support/measurementSteps';

test('recording, editing and deleting a repair', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account, {
    nickname: 'The big blue cargo bike for school days',
  });
  await api.createScan(account, bike, { component: 'tire_front', scenario: 'unsafe' });
  await phone.launch(account);
  await phone.findText('Do not ride until fixed').click();
  await phone.tapButton('I fixed this');
  await captureScreen(page, 'repair-form');

  await selectOption(page, /Serviced/);
  await phone.tapButton('When: Today');
  await captureScreen(page, 'repair-insufficient');

  await selectOption(page, /Replaced/);
  await page.getByLabel('Note (optional)').fill('New tire and tube, fitted at 4,200 km.');
  await phone.goOffline();
  await phone.tapButton('Save repair');
  await expect(phone.findText('Repair saved')).toBeVisible();
  await captureScreen(page, 'repair-saved-offline');

  await phone.restart();
  await phone.openTab('History');
  await phone.findText('Front tire replaced').click();
  await expect(phone.findText('Edit repair')).toBeVisible();
  await captureScreen(page, 'repair-edit');
  await phone.tapButton('Delete repair');
  await expect(phone.findText('Delete this repair?')).toBeVisible();
  await captureScreen(page, 'repair-delete');
});
