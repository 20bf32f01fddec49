import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/findChromiumPath';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 0, workers: 1 },
  ],
  webServer: {
    command: `npm run expo:offline -- serve dev/dist --port ${port}`,
    port,
  },
});
