import { findChromium } from './findChromium';
import { resolveRepositoryPath } from './paths';

export const baseConfig = {
  testMatch: '*.spec.js',
  globalSetup: resolveRepositoryPath('e2e/support/globalSetup.js'),
  outputDir: resolveRepositoryPath('test-results'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    // The demo team's dates are relative to today in the time zone of this process.
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
