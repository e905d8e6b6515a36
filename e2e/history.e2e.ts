import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { BikeHistory } from './support/historyData';

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Chain wear chart/ });
}

test.describe('with chain scores of 20 and then 55', () => {
  test.beforeEach(async ({ api, page, phone }) => {
    const account = await api.createAccount();
    const history = new BikeHistory(api, account, await api.createBike(account));
    await history.addScan(20, 30);
    await history.addScan(55, 0);
    await phone.launch(account);
    await phone.openTab('History');
    await page.getByRole('radio', { name: 'Chain' }).click();
  });

  test('the trend has two points and its latest badge is Watch', async ({ page }) => {
    const card = page.getByTestId('trend-card');

    await expect(getChart(page)).toHaveAccessibleName(/2 results\. First: 20, .* Latest: 55/);
    await expect(card.getByText('Watch', { exact: true })).toBeVisible();
  });

  test('tapping the first point leads to its Result', async ({ page }) => {
    await getChart(page).tap({ position: { x: 50, y: 125 } });
    await page.getByTestId('trend-card').getByRole('button').click();

    await expect(page.getByRole('img', { name: 'Wear score 20 out of 100' })).toBeVisible();
  });
});

test('deleting a repair with a swipe brings the unsafe banner back', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createAccount();
  const history = new BikeHistory(api, account, await api.createBike(account));
  await history.addScan(90, 2, { component: 'tire_front', scenario: 'unsafe' });
  await history.addReplacement('tire_front', 1);
  await phone.launch(account);
  await phone.openTab('History');

  await phone.swipeRowLeft(/Front tire replaced/);
  await phone.tapButton('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await phone.openTab('Home');

  await expect(phone.findText('Do not ride until fixed')).toBeVisible();
});
