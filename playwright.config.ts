import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '@/dev/launch/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
