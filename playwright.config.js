import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_VIEWPORT } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // Set by the global setup, unless it already names a running development server.
    baseURL: process.env.E2E_APP_URL,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_OPTIONS,
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: PHONE_VIEWPORT,
  },
});
