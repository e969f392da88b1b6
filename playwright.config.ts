import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PREVIEW_URL = 'http://localhost:8083';
const SMALL_PHONE = { width: 320, height: 568 };
const STANDARD_PHONE = { width: 390, height: 844 };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    viewport: STANDARD_PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: findChromium(),
      // The chart needs WebGL, which a machine without a GPU provides only in software.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: `expo serve dev/dist --port ${new URL(PREVIEW_URL).port}`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...['screens', 'realtime'].map((name) => ({
      name: `bench-${name}`,
      testDir: 'bench/browser',
      testMatch: `${name}.ts`,
      timeout: 900_000,
      workers: 1,
    })),
    ...[SMALL_PHONE, STANDARD_PHONE].map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
