import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  outputDir: '.output/playwright',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 15_000, launchOptions: getLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
