import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/chromium';

const PREVIEW_PORT = 8090;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 60_000,
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: 'benchmark/report.ts', timeout: 0 },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
});
