import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Writes screenshots/<width>/<name>.png and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  // Images load lazily, so one on a covered screen may never complete.
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);

  const path = `screenshots/${page.viewportSize()?.width}/${name}.png`;
  await page.screenshot({ path, animations: 'disabled' });
}
