import type { Page } from '@playwright/test';

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** From Home. Shimano's rotors are 1.8 mm when new, and their limit is 1.5 mm. */
export async function measureFrontRotor(page: Page, thickness: string) {
  await page.getByRole('button', { name: /Measure a part/ }).click();
  await selectOption(page, 'Rotor');
  await selectOption(page, 'Front');
  await selectOption(page, /Shimano/);
  await page.getByLabel('Rotor thickness').fill(thickness);
  await page.getByRole('button', { name: 'Check wear' }).click();
}
