import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { HOST, ORIGIN, RUN_FOLDER } from './e2e/support/address';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const chromiumOnPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => CHROMIUM_NAMES.map((name) => join(folder, name)))
  .find((path) => existsSync(path));

export default defineConfig({
  testDir: 'e2e',
  // These print timings, which no check depends on.
  testIgnore: process.env.MEASURE ? [] : '**/measure/**',
  outputDir: join(RUN_FOLDER, 'results'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || chromiumOnPath,
      // Covers what a test cannot intercept, such as the browser's own calls home.
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`],
    },
  },
  webServer: {
    command: 'node tools/run.mjs e2e/support/serve.ts',
    url: ORIGIN,
    timeout: 600_000,
  },
});
