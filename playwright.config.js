const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { chromiumPath } = require('./dev/server/chromium');

const PORT = 8181;

module.exports = defineConfig({
  testDir: 'test/acceptance',
  fullyParallel: true,
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `npx tsx test/support/serveApp.js ${PORT}`, cwd: __dirname, port: PORT, timeout: 600_000 },
});
