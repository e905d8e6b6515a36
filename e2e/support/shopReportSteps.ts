import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Exports the active bike's report from Home, and opens the downloaded document in a new page. */
export async function openShopReport(page: Page): Promise<Page> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Shop report/ }).click();
  const markup = await readFile(await (await download).path(), 'utf8');

  const reportPage = await page.context().newPage();
  await reportPage.setContent(markup);
  return reportPage;
}
