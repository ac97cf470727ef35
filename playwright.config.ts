import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './tools/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Software WebGL is slow, and uses several cores for each page.
  timeout: 180_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: { launchOptions, viewport: PHONE, actionTimeout: 40_000, screenshot: 'only-on-failure' },
});
