import { defineConfig } from '@playwright/test';

import {
  BASE_URL,
  CHROMIUM_ARGUMENTS,
  EXTERNAL_URL,
  findChromium,
  IS_SCREENSHOT_AUDIT,
  SERVER_PORT,
} from './e2e/support/environment';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    // Precaching the build in every context is slow. The offline tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      // Without a GPU, animations take much of the time. main-job.spec.ts runs with the animations.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: IS_SCREENSHOT_AUDIT ? 600_000 : undefined,
      use: { deviceScaleFactor: IS_SCREENSHOT_AUDIT ? 1 : 2 },
    },
  ],
  webServer: EXTERNAL_URL
    ? undefined
    : {
        command: `poetry -P server run python -m dev.server.suite_server e2e ${SERVER_PORT}`,
        url: `${BASE_URL}/api/health`,
        env: { PUBLIC_URL: BASE_URL },
        timeout: 120_000,
      },
});
