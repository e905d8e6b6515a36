import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getDateDaysAgo } from './support/testApi';

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Chain wear chart/ });
}

test.describe('with chain scores of 20 and then 55', () => {
  test.beforeEach(async ({ api, page, phone }) => {
    const account = await api.createAccount();
    const bike = await api.createBike(account);
    const createdAt = getDateDaysAgo(30);
    await api.createScan(account, bike, { scenario: 'good', wearScore: 20, createdAt });
    await api.createScan(account, bike, { scenario: 'watch', wearScore: 55 });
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
