import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from './backend';
import { DEVICE_OPTIONS } from './playwright-config';
import { skipDrawCalls } from './screenshots';

export { expect };

export const test = baseTest.extend({
  /** 'mobile' is the production browser export; 'dev' adds the fake store and the simulated GPS. */
  appEntry: ['mobile', { option: true }],

  /** Draws maps only for `captureScreen`. */
  skipsDrawCalls: [false, { option: true }],

  async backend({ appEntry }, use) {
    const backend = await startBackend(appEntry);
    await use(backend);
    await backend.close();
  },

  /** `page.goto('')` opens the map, and `page.goto('trips')` a route. */
  baseURL: ({ backend }, use) => use(`${backend.url}/app/`),

  async page({ page, skipsDrawCalls }, use) {
    if (skipsDrawCalls) await page.addInitScript(skipDrawCalls);
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** Opens a page in a separate browser context: another device, with its own storage. It cannot start offline. */
  async openDevice({ browser, baseURL }, use) {
    const contexts = [];
    await use(async (options = {}) => {
      const context = await browser.newContext({
        ...DEVICE_OPTIONS,
        baseURL,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
