import path from 'node:path';
import { defineConfig } from '@playwright/test';

import { launchOptions } from '@/scripts/tools/chromium';
import { distFolder } from '@/scripts/tools/dist-folder';

const port = process.env.PORT ?? '4719';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  // Playwright empties this folder, so runs on different ports each get their own.
  outputDir: path.join('test-results', port),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    // A test that needs the offline copy asks for it with `test.use({ serviceWorkers: 'allow' })`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: { command: `node bin/grammar-learning-kids.js --port ${port} --dir "${distFolder}"`, url: baseURL },
});
