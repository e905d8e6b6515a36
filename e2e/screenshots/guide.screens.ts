import type { Route } from '@playwright/test';
import type { Guide } from '@/types/api';
import { damagedBattery } from '../../server/src/modules/guides/procedures/damaged-battery';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { completeSteps, getStep, openGuide, replaceGuide } from '../support/guide';

test('checklist', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const { guide } = await api.createScan(account, await api.createBike(account));
  await phone.launch(account);
  await openGuide(phone);
  await expect(getStep(page, 1)).toBeVisible();
  await captureScreen(page, 'guide-start');

  await completeSteps(page, 2);
  await getStep(page, 2).evaluate((step) => step.scrollIntoView());
  await captureScreen(page, 'guide-in-progress');

  await completeSteps(page, guide?.steps.length ?? 0);
  await phone.tapButton('Go to the next step');
  await captureScreen(page, 'guide-completed');

  await phone.tapButton('Regenerate guide');
  await captureScreen(page, 'guide-regenerate-confirmation');

  await api.setModelReply({ scenario: 'server_error', delayMs: 0 });
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/guide', resolve));
  await phone.tapButton('Regenerate');
  await expect(phone.findText('Writing a new guide…')).toBeVisible();
  await captureScreen(page, 'guide-regenerating');

  await (await heldRoute).continue();
  await expect(phone.findText('We couldn’t write a new guide')).toBeVisible();
  await captureScreen(page, 'guide-regeneration-failed');

  await phone.tapButton('I fixed this');
  await phone.tapButton('Save repair');
  await phone.findText('Repair recorded').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-repair-recorded');
});

test('long guide', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const bike = await api.createBike(account, {
    nickname: 'The long-tail cargo bike for school runs',
    motorPosition: 'hub',
    brakeType: 'disc',
  });
  await api.createScan(account, bike, { component: 'rotor_rear', scenario: 'danger' });
  await phone.launch(account);
  await openGuide(phone, /^Rear rotor/);
  await expect(getStep(page, 1)).toBeVisible();
  await captureScreen(page, 'guide-long');

  await completeSteps(page, 3);
  await phone.tapButton('Go to the next step');
  await captureScreen(page, 'guide-long-steps');

  await phone.goOffline();
  await phone.findText(/Regenerating needs a connection/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-offline');
});

test('damaged battery', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  await replaceGuide(page, scan, {
    ...(scan.guide as Guide),
    procedureId: damagedBattery.id,
    title: damagedBattery.title,
    summary: damagedBattery.summary,
    safetyWarning: scan.guide?.safetyWarning?.replace(/ Refit.*/, '') ?? null,
    tools: [],
    parts: damagedBattery.steps.flatMap(({ parts }) => parts ?? []),
    steps: damagedBattery.steps.map(({ instruction, warning = null }, index) => ({
      id: String(index),
      order: index + 1,
      instruction,
      warning,
      tip: null,
      done: false,
      updatedAt: null,
    })),
  });
  await phone.launch(account);
  await openGuide(phone);
  await expect(getStep(page, 1)).toBeVisible();
  await captureScreen(page, 'guide-damaged-battery');
});

test('no guide yet', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await replaceGuide(page, await api.createScan(account, await api.createBike(account)), null);
  await page.clock.install();
  await phone.launch(account);
  await openGuide(phone);
  await expect(phone.findText('Writing your guide…')).toBeVisible();
  await captureScreen(page, 'guide-generating');

  await page.clock.fastForward(45_000);
  await expect(phone.findText('We couldn’t write your guide')).toBeVisible();
  await captureScreen(page, 'guide-failed');

  await phone.goOffline();
  await expect(phone.findText('This guide isn’t on your phone yet')).toBeVisible();
  await captureScreen(page, 'guide-not-cached');
});

test('deleted scan', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  await phone.launch(account);
  await openGuide(phone);
  await phone.goOffline();
  await api.send(account, 'DELETE', `/scans/${scan.id}`);
  await phone.goOnline();
  await expect(phone.findText('This scan is gone')).toBeVisible();
  await captureScreen(page, 'guide-scan-deleted');
});
