import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PORT = 4173;
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  workers: '75%',
  // Touch input is timed by the browser, so a stalled machine can turn a tap into a long press.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'scale', testMatch: 'scale.ts', timeout: 600_000 },
  ],
  use: {
    baseURL: BASE_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  webServer: {
    command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: BASE_URL,
  },
});
