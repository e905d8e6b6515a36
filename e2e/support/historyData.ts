import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Bike } from '@/types/api';
import { type Account, getDateDaysAgo, type TestApi } from './testApi';

/** Adds dated results and repairs to one bike. */
export class BikeHistory {
  constructor(
    private readonly api: TestApi,
    private readonly account: Account,
    private readonly bike: Bike,
  ) {}

  addScan(wearScore: number, ageDays: number, options: Parameters<TestApi['createScan']>[2] = {}) {
    const scenario = wearScore >= 70 ? 'danger' : wearScore >= 40 ? 'watch' : 'good';
    const createdAt = getDateDaysAgo(ageDays);
    return this.api.createScan(this.account, this.bike, {
      scenario,
      wearScore,
      createdAt,
      ...options,
    });
  }

  addChainMeasurement(measuredValue: number, ageDays: number) {
    const fields = { component: 'chain', measuredValue, nominalValue: 0, limitValue: 0.5 };
    return this.create('/scans/measurements', { ...fields, createdAt: getDateDaysAgo(ageDays) });
  }

  addReplacement(component: string, ageDays: number, note?: string) {
    const fields = { component, serviceAction: 'replaced', note };
    return this.create('/service-records', { ...fields, performedAt: getDateDaysAgo(ageDays) });
  }

  private create(path: string, fields: object) {
    const data = { id: randomUUID(), bikeId: this.bike.id, ...fields };
    return this.api.send(this.account, 'POST', path, { data });
  }
}

/** Delays the list of scans until the returned function makes it fail. */
export async function suspendScanList(page: Page) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/scans?*', async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  return failRequests;
}

/** Replaces the persisted queue with photo scans. The app reads it at its next start. */
export async function storeQueuedScans(
  page: Page,
  account: Account,
  bike: Bike,
  scans: { component: string; errorCode: string | null }[],
) {
  const queuedScans = scans.map((scan) => ({
    id: randomUUID(),
    userId: account.user.id,
    bikeId: bike.id,
    kind: 'photo',
    createdAt: new Date().toISOString(),
    ...scan,
  }));
  await page.evaluate(
    (value) => localStorage.setItem('wearline:store:scan-queue', value),
    JSON.stringify({ state: { queuedScans }, version: 1 }),
  );
}
