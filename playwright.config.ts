import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './tools/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  // Software WebGL is slow, and uses several cores for each page.
  timeout: 300_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: PHONE,
    contextOptions: { reducedMotion: 'reduce' },
    // A quarter of the pixels to draw, with the same layout.
    deviceScaleFactor: 0.5,
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
