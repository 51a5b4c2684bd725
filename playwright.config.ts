// Run through dev/withEmulators.ts, as `npm run test:e2e` does.
import { defineConfig } from '@playwright/test';
import { VITE_ENVIRONMENT } from './dev/browser/previewServer';
import { getChromiumLaunchOptions } from './dev/chromium';
import { LOOPBACK_HOST } from './dev/emulators/addresses';
import { portBase, ports } from './dev/ports';
import { bankConfig } from './domain/bankConfig';
import { MINUTE_MS, SECOND_MS } from './domain/time';

const FAULT_TESTS = 'faults*.spec.ts';
const A11Y_TESTS = 'a11y*.spec.ts';
const DESK_TESTS = 'bankDesk*.spec.ts';
const baseURL = `http://${LOOPBACK_HOST}:${ports.testPreview}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `.local/playwright/${portBase}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Tests share the emulators' clock, which the desk tests move.
  workers: 1,
  projects: [
    { name: 'features', testIgnore: [FAULT_TESTS, A11Y_TESTS, DESK_TESTS] },
    { name: 'faults', testMatch: FAULT_TESTS },
    { name: 'a11y', testMatch: A11Y_TESTS },
    { name: 'desk', testMatch: DESK_TESTS },
  ],
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 15 * SECOND_MS },
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: bankConfig.timeZone,
    actionTimeout: 15 * SECOND_MS,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npx vite build --logLevel error && npx vite preview',
    env: VITE_ENVIRONMENT,
    url: `${baseURL}/phone.html`,
    timeout: 3 * MINUTE_MS,
  },
});
