import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { TestAdapter } from './TestAdapter';

export { expect };

export const PASS_COLOUR = 'rgb(27, 122, 54)';
export const FAIL_COLOUR = 'rgb(204, 0, 0)';

const EXTERNAL_URL = /^https?:\/\/(?!localhost|127\.0\.0\.1)/;

export const test = baseTest.extend({
  /** A driver on a fresh install. The test fails on a console error or a request to a non-loopback host. */
  async app({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} at ${message.location().url}`);
    });
    page.on('request', (request) => {
      if (EXTERNAL_URL.test(request.url())) errors.push(`External request: ${request.url()}`);
    });
    await page.goto('/');
    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern as the first parameter.
  async adapter({}, runTest) {
    const adapter = new TestAdapter();
    await adapter.startServer();
    await runTest(adapter);
    adapter.stopServer();
  },
});
