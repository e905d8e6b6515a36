import type { Page } from '@playwright/test';
import type { TestPhone } from './testPhone';

type PhotoFile = { name: string; mimeType: string; buffer: Buffer };

/** From the part picker to the preview of `photo`. */
export async function pickLibraryPhoto(page: Page, phone: TestPhone, photo: PhotoFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tapButton('Library');
  await (await fileChooser).setFiles(photo);
}

/** From Home to the preview of `photo`. */
export async function previewPhoto(page: Page, phone: TestPhone, part: string, photo: PhotoFile) {
  await phone.tapButton('Photo scan');
  await page.getByRole('radio', { name: part }).click();
  await pickLibraryPhoto(page, phone, photo);
}

/** An account's first analysis, which asks for consent. */
export async function analyseWithConsent(phone: TestPhone) {
  await phone.tapButton('Analyse');
  await phone.tapButton('Agree');
}

export async function chooseMenuItem(page: Page, phone: TestPhone, name: string) {
  await phone.tapButton('More options');
  await page.getByRole('menuitem', { name }).click();
}
