import { test as baseTest, expect } from '@playwright/test';

import { createStudio } from './studio.mjs';

export { expect };

export const test = baseTest.extend({
  /** The options of `createStudio`. Set them with `test.use`. */
  studioOptions: [{}, { option: true }],

  /** A new studio, by default without conversations. */
  studio: async ({ studioOptions }, use) => use(await createStudio(studioOptions)),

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
