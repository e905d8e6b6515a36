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

export async function swipeRowLeft(page: Page, name: RegExp) {
  const row = page.getByRole('button', { name });
  await row.hover({ position: { x: 240, y: 20 } });
  const box = await row.boundingBox();
  if (!box) throw new Error(`Row ${name} is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y + 20, { steps: 10 });
  await page.mouse.up();
}
