import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';

// Workers inherit this, so that runs which overlap keep out of each other's folders.
process.env.BROWSER_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.BROWSER_RUN}`,
  globalSetup: './test/browser/support/buildFolder.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
