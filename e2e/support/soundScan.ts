import { expect, type Page } from '@playwright/test';
import type { TestPhone } from './testPhone';

export async function openSoundScan(phone: TestPhone) {
  await expect(phone.findText('Pro')).toBeVisible();
  await phone.tapButton('Sound scan');
}

/** Requires `page.clock.install()` before the launch. */
export async function startRecording(page: Page, phone: TestPhone, durationSec: number) {
  await phone.tapButton('Start recording');
  await expect(page.getByRole('timer')).toBeVisible();
  // Each step lets React render one poll of the recorder.
  for (let stepIndex = 0; stepIndex < durationSec * 4; stepIndex += 1) {
    await page.clock.fastForward(250);
  }
}
