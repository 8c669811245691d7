import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment.ts';

const GRACEFUL_SHUTDOWN = { signal: 'SIGTERM', timeout: 10_000 } as const;

/** Covers an export with an empty Metro cache, on a machine that is running the other tests. */
const SERVER_START_TIMEOUT_MS = 1_200_000;

/** The production export runs faster, and only development mode logs React's warnings. */
const PREVIEW_COMMAND =
  process.env.PREVIEW_MODE === 'development'
    ? 'npm start --workspace dev/app'
    : 'npm run export --workspace dev/app && npm run serve --workspace dev/app';

function findChromium(): string {
  // The headless shell opens a context in half the time that the full browser takes.
  const command =
    'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || true';
  const path =
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  if (path === '') {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'e2e/tsconfig.json',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  // A test idles while it waits for the app's timers, so it takes three to keep two cores busy.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // `npm test` runs Playwright beside Vitest and Jest, which compete for the cores.
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'npm run --silent node:source -- dev/server/e2eServer.ts',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
    {
      command: `${PREVIEW_COMMAND} -- --port ${PREVIEW_PORT}`,
      // Stops Expo from downloading the desktop debugger.
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
  ],
});
