import { env } from 'node:process';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './test/e2e/support/chromium';

const metroPort = env.METRO_PORT ?? '8091';
const hostPort = env.KEYBOARD_HOST_PORT ?? '8092';
const baseURL = `http://127.0.0.1:${metroPort}`;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: require.resolve('./test/e2e/support/waitForPreview'),
  forbidOnly: env.CI !== undefined,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE_OPTIONS, baseURL, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    url: `${baseURL}/status`,
    env: { METRO_PORT: metroPort, KEYBOARD_HOST_PORT: hostPort, BROWSER: 'none', CI: '1' },
    // A server on the default port could belong to another checkout.
    reuseExistingServer: env.METRO_PORT !== undefined,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    timeout: 120_000,
  },
});
