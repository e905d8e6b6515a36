import type { Page } from '@playwright/test';
import type { Guide, Scan } from '@/types/api';
import type { TestPhone } from './testPhone';

export function getStep(page: Page, order: number) {
  return page.getByRole('checkbox', { name: new RegExp(`^Step ${order}\\.`) });
}

/** From Home, opens the guide of the part's latest Result. */
export async function openGuide(phone: TestPhone, partName: RegExp = /^Chain/) {
  await phone.tapButton(partName);
  await phone.tapButton('Repair guide');
}

export async function completeSteps(page: Page, stepCount: number) {
  for (let order = 1; order <= stepCount; order += 1) await getStep(page, order).check();
}

/** Replaces the guide in every response of the scan's detail. */
export function replaceGuide(page: Page, scan: Scan, guide: Guide | null) {
  return page.route(`**/scans/${scan.id}`, (route) => route.fulfill({ json: { ...scan, guide } }));
}
