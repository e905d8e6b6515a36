import type { Scan } from '@/types/api';
import { expect, test } from './support/fixtures';
import { completeSteps, getStep, openGuide, replaceGuide } from './support/guide';
import type { Account, TestApi } from './support/testApi';

async function createGuide(api: TestApi) {
  const account = await api.createAccount();
  const scan = await api.createScan(account, await api.createBike(account));
  return { account, scan, stepCount: scan.guide?.steps.length ?? 0 };
}

async function fetchDoneCount(api: TestApi, account: Account, scanId: string) {
  const scan: Scan = await api.send(account, 'GET', `/scans/${scanId}`);
  return scan.guide?.steps.filter(({ done }) => done).length;
}

test('three completed steps are still counted after a restart', async ({ api, page, phone }) => {
  const { account, stepCount } = await createGuide(api);
  await phone.launch(account);
  await openGuide(phone);
  await completeSteps(page, 3);
  await expect(phone.findText(`3/${stepCount}`)).toBeVisible();

  await phone.restart();
  await openGuide(phone);

  await expect(phone.findText(`3/${stepCount}`)).toBeVisible();
});

test('regenerating gives version 2 with no completed step', async ({ api, page, phone }) => {
  const { account } = await createGuide(api);
  await phone.launch(account);
  await openGuide(phone);
  await completeSteps(page, 2);

  await phone.tapButton('Regenerate guide');
  await phone.tapButton('Regenerate');

  await expect(phone.findText('Chain · Version 2 · Commuter')).toBeVisible();
  await expect(getStep(page, 1)).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('a failed regeneration keeps the guide and its progress', async ({ api, page, phone }) => {
  const { account, stepCount } = await createGuide(api);
  await phone.launch(account);
  await openGuide(phone);
  await completeSteps(page, 2);
  await api.setModelReply({ scenario: 'server_error', delayMs: 0 });

  await phone.tapButton('Regenerate guide');
  await phone.tapButton('Regenerate');

  await expect(phone.findText('We couldn’t write a new guide')).toBeInViewport();
  await expect(phone.findText(`2/${stepCount}`)).toBeVisible();
});

test('steps completed offline survive a restart and then sync', async ({ api, page, phone }) => {
  const { account, scan, stepCount } = await createGuide(api);
  await phone.launch(account);
  await phone.waitUntilStored(scan.guide?.title ?? '');
  await phone.goOffline();
  await openGuide(phone);
  await completeSteps(page, 2);

  await phone.restart();
  await openGuide(phone);
  await expect(phone.findText(`2/${stepCount}`)).toBeVisible();
  expect(await fetchDoneCount(api, account, scan.id)).toBe(0);
  await phone.goOnline();

  await expect.poll(() => fetchDoneCount(api, account, scan.id)).toBe(2);
});

test('an offline cold start opens a Result and guide that were never opened', async ({
  api,
  page,
  phone,
}) => {
  const { account, scan, stepCount } = await createGuide(api);
  await phone.launch(account);
  await phone.waitUntilStored(scan.guide?.title ?? '');
  await phone.goOffline();

  await phone.restart();
  await phone.tapButton(/^Chain/);
  await expect(phone.findText(scan.issues[0].title)).toBeVisible();
  await phone.tapButton('Repair guide');

  await expect(page.getByRole('checkbox')).toHaveCount(stepCount);
});

test('"Go to the next step" scrolls to the first open step', async ({ api, page, phone }) => {
  const { account } = await createGuide(api);
  await phone.launch(account);
  await openGuide(phone);
  await completeSteps(page, 5);
  await phone.tapButton('Back');
  await phone.tapButton('Repair guide');
  await expect(getStep(page, 6)).not.toBeInViewport();

  await phone.tapButton('Go to the next step');

  await expect(getStep(page, 6)).toBeInViewport({ ratio: 1 });
});

test('"Go to the next step" does not skip the battery warning', async ({ api, page, phone }) => {
  const { account } = await createGuide(api);
  await phone.launch(account);
  await openGuide(phone);

  await phone.tapButton('Go to the next step');

  await expect(getStep(page, 2)).toBeInViewport();
  await expect(phone.findText(/remove the battery/)).toBeInViewport({ ratio: 1 });
});

test('"Try again" requests a guide that did not arrive in time', async ({ api, page, phone }) => {
  const { account, scan } = await createGuide(api);
  await replaceGuide(page, scan, null);
  await page.clock.install();
  await phone.launch(account);
  await openGuide(phone);
  await expect(phone.findText('Writing your guide…')).toBeVisible();
  await page.clock.fastForward(45_000);

  await phone.tapButton('Try again');

  await expect(getStep(page, 1)).toBeVisible();
});

test('a completed step does not flicker while it syncs', async ({ api, page, phone }) => {
  const { account } = await createGuide(api);
  await phone.launch(account);
  await openGuide(phone);
  const previousValues = await getStep(page, 1).evaluateHandle((step) => {
    const values: (string | null)[] = [];
    new MutationObserver((mutations) =>
      values.push(...mutations.map(({ oldValue }) => oldValue)),
    ).observe(step, { attributeFilter: ['aria-checked'], attributeOldValue: true });
    return values;
  });
  const syncResponse = page.waitForResponse('**/steps');

  await getStep(page, 1).click();
  const { steps } = await (await syncResponse).json();
  await phone.waitUntilStored(`"done":true,"updatedAt":"${steps[0].updatedAt}"`);

  expect(await previousValues.jsonValue()).toEqual(['false']);
});
