import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Battery safety', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await phone.openTab('Settings');
  await phone.tapButton(/Battery safety/);
  await captureScreen(page, 'battery-safety');

  await phone.findText(/^A scan can’t see inside/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'battery-safety-end');
});
