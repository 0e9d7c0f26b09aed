import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, CONSOLE_PORT, CONSOLE_URL } from './environment.js';

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

/** Runs the specs in `testDir` against the built app and console, and a server on a scratch database. */
export function createPlaywrightConfig({ testDir, isSeeded }) {
  return defineConfig({
    testDir,
    // The specs share the server's clock.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL: APP_URL,
      viewport: { width: 390, height: 844 },
      colorScheme: 'dark',
      locale: 'en-IN',
      timezoneId: 'Asia/Kolkata',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
    webServer: [
      {
        command: 'poetry -C ../backend run python -m dev --scratch-database',
        url: `${API_URL}/time`,
        env: { PORT: String(API_PORT), API_URL, SEED_DATA: isSeeded ? '1' : '0' },
        timeout: 300_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
      },
      {
        command: `vite preview ../frontend/dev --host 127.0.0.1 --port ${APP_PORT} --strictPort`,
        url: APP_URL,
      },
      {
        command: `vite preview ../console --host 127.0.0.1 --port ${CONSOLE_PORT} --strictPort`,
        url: CONSOLE_URL,
        env: { API_URL },
      },
    ],
  });
}
