import { expect, test } from './support/fixtures';

test('a saved session opens the tabs after a restart', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);

  await phone.restart();

  await expect(page.getByRole('tab')).toHaveText([/Home/, /History/, /Settings/]);
});
