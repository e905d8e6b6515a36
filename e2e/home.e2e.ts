import { expect, test } from './support/fixtures';

test('"Sound scan" opens the Paywall for a free rider', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);

  await phone.tapButton('Sound scan');

  await expect(page.getByRole('heading', { name: 'Wearline Pro' })).toBeVisible();
});
