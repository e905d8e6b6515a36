import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { BikeHistory } from '../support/historyData';

const MINUTE_IN_DAYS = 1 / 1440;

async function captureTrend(page: Page, partLabel: string, name: string) {
  await page.getByRole('radio', { name: partLabel, exact: true }).click();
  await captureScreen(page, `history-trend-${name}`);
}

test('History without scans', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await phone.openTab('History');
  await expect(phone.findText('No history yet')).toBeVisible();
  await captureScreen(page, 'history-empty');
});

test('History with results and repairs', async ({ api, page, phone }) => {
  const account = await api.createProAccount();
  const history = new BikeHistory(api, account, await api.createBike(account));
  await api.createBike(account, { nickname: 'The big blue cargo bike for school days' });
  for (const [wearScore, ageDays] of [
    [44, 250],
    [58, 205],
    [78, 160],
    [6, 135],
    [20, 90],
    [37, 43],
    [55, 4],
  ] as const) {
    await history.addScan(wearScore, ageDays);
  }
  await history.addReplacement('chain', 150);
  await history.addChainMeasurement(0.3, 20);
  await history.addReplacement('tire_front', 2, 'Fitted a wider tire for the winter');
  await history.addScan(24, 15, { component: 'tire_rear' });
  await history.addScan(20, 1 + MINUTE_IN_DAYS, { component: 'cassette' });
  await history.addScan(55, 1, { component: 'cassette' });
  await history.addScan(0, 0, { component: 'rotor_front', scenario: 'unrecognised' });
  await phone.launch(account);
  await phone.openTab('History');
  await expect(phone.findText('Trends')).toBeVisible();
  await captureScreen(page, 'history-timeline');

  await captureTrend(page, 'Chain', 'forecast');
  await page.getByRole('img', { name: /chart/ }).tap({ position: { x: 110, y: 50 } });
  await captureScreen(page, 'history-trend-selected');
  await captureTrend(page, 'Rear tire', 'one-point');
  await captureTrend(page, 'Cassette', 'minute-apart');
  await captureTrend(page, 'Front tire', 'no-points');

  await phone.swipeRowLeft(/Front tire replaced/);
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await captureScreen(page, 'history-repair-actions');
  await phone.tapButton('Delete');
  await captureScreen(page, 'history-repair-delete');
  await phone.tapButton('Cancel');

  await phone.tapButton('Commuter, filter by bike');
  await captureScreen(page, 'history-bike-filter');
  await page.getByRole('radio', { name: 'All bikes' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'history-all-bikes');
});

test('History with 200 points for a free rider', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const history = new BikeHistory(api, account, await api.createBike(account));
  for (let index = 0; index < 200; index++) {
    const elongation = 0.04 + (index % 120) * 0.0045 + Math.sin(index * 2.3) * 0.02;
    await history.addChainMeasurement(Number(elongation.toFixed(2)), (199 - index) * 3);
  }
  await history.addReplacement('chain', 238.5);
  await phone.launch(account);
  await phone.openTab('History');
  await captureTrend(page, 'Chain', 'many-points');
});
