import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { WorkerOptions } from './e2e/support/fixtures';

export default defineConfig<object, WorkerOptions>({
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', timeout: 60_000 },
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      timeout: 240_000,
      use: { hasDemoData: true },
    },
    {
      name: 'performance',
      testMatch: '*.measure.ts',
      timeout: 900_000,
      use: { hasDemoData: true },
    },
  ],
  reporter: 'list',
  testDir: 'e2e',
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
      executablePath: findChromium(),
    },
    screenshot: 'only-on-failure',
  },
  workers: 2,
});
