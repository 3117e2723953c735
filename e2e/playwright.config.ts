import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions, PHONE, shellOnPath } from './support/browser';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/global-setup.ts',
  // A worker, with its browser and server, keeps about one core busy.
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, screenshot: 'only-on-failure' },
  projects: [
    {
      name: 'shell',
      grepInvert: /@camera/,
      use: { launchOptions: { ...launchOptions, executablePath: shellOnPath() ?? launchOptions.executablePath } },
    },
    // The headless shell can neither grant nor deny a camera.
    { name: 'browser', grep: /@camera/, use: { launchOptions, channel: 'chromium' } },
  ],
});
