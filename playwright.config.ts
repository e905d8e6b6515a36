import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/prerequisites';

function createScreenshotProject(width: number, height: number, safeAreaInsets: object) {
  return {
    name: `screenshots-${width}`,
    testMatch: 'screenshots/*.screens.ts',
    use: { viewport: { width, height }, deviceScaleFactor: 2, safeAreaInsets, isSeeded: true },
  };
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['camera'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${path.resolve('e2e/support/camera.mjpeg')}`,
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000, workers: 1 },
    createScreenshotProject(390, 844, { top: 47, bottom: 34 }),
    createScreenshotProject(320, 568, { top: 20, bottom: 0 }),
  ],
});
