import { defineConfig } from '@playwright/test';
import { findChromium } from './journeys/support/chromium.js';

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.spec.js',
  outputDir: '../build/journeys',
  globalSetup: './journeys/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
