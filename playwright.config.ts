import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalTeardown: './test/e2e/support/global-teardown.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because the emulator starts a process for a function's first call.
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: {
    baseURL: process.env.ROOM_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 1600, height: 900 },
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
  // Set ROOM_URL to use a room that is already running.
  webServer: process.env.ROOM_URL
    ? undefined
    : {
        command: 'npm run --silent dev -- --free-ports --production',
        // Playwright exports the named group as ROOM_URL.
        wait: { stdout: /ready at (?<room_url>\S+)/ },
        timeout: 300_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
      },
});
