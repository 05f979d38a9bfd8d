import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = (): string => {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        BROWSER_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist`
        : `PATH has none of ${BROWSER_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};

const port = process.env.PREVIEW_PORT ?? '5174';
const baseURL = `http://localhost:${port}`;

/** Builds the preview in `mode` and serves the build, which works beside a running dev server. */
export const createWebServer = (mode: 'development' | 'production') => {
  const options = `--config dev/vite.config.mts --mode ${mode} --outDir build/${mode} --logLevel warn`;
  return {
    command: `npx vite build ${options} && npx vite preview ${options} --port ${port} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: mode },
    url: baseURL,
    timeout: 180_000,
  };
};

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Tests spend much of their time on the app's timers, so three workers suit two cores.
  workers: 3,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: { width: 1280, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        // Software compositing costs less CPU time than an emulated GPU.
        '--disable-gpu',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
      ],
    },
  },
  // Only a development build prints React's warnings.
  webServer: createWebServer('development'),
});
