import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
  },
});
