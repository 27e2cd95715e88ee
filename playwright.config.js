const { execFileSync } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

// Other ports and data than `npm run dev`, unless TIDEMARK_DEV_PORT names a preview that is running.
process.env.TIDEMARK_DEV_PORT ??= '8181';
process.env.TIDEMARK_DATA_DIRECTORY ??= mkdtempSync(path.join(tmpdir(), 'tidemark-browser-'));
const ports = require('./dev/ports');

const baseURL = `http://localhost:${ports.app}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Brisbane',
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.browser.js' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.js',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
