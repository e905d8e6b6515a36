import type { Page } from '@playwright/test';

/** Screens below the top of the stack stay mounted, so their fields must be excluded. */
export function findField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findField(page, label).fill(value);
  }
}
