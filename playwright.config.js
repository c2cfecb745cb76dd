import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its second try is listed as flaky. Software WebGL on a busy machine can miss a frame.
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    // It would hide requests from `page.route`. The tests of the kept app allow it.
    serviceWorkers: 'block',
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
