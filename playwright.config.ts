import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const IS_CI = Boolean(process.env.CI);
const PORT = process.env.PREVIEW_PORT ?? '8090';
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/warmUpBundle.ts',
  fullyParallel: true,
  forbidOnly: IS_CI,
  // Gestures and scrolling depend on frame timing. The report lists a test that needed the retry as flaky.
  retries: IS_CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/e2e/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/e2e/screenshots/*.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `node dev/startDevServer.mjs --localhost --port ${PORT}`,
    url: `${BASE_URL}/status`,
    // Headless mode does not start React Native DevTools.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !IS_CI,
    timeout: 180_000,
  },
});
