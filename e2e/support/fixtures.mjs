import { test as baseTest, expect } from '@playwright/test';

import { createStudio } from './studio.mjs';

export { expect };

export const test = baseTest.extend({
  /** A new studio without conversations. */
  studio: async ({}, use) => use(await createStudio()),

  /** Maya Lindqvist, who has not written yet. */
  customer: async ({ studio }, use) => use(studio.createCustomer()),

  /** Fails the test on an uncaught exception in the app. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});
