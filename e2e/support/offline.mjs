import { expect } from '@playwright/test';

import { urls } from './stack.mjs';

export function waitForStorage(page, text) {
  return expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

/** The browser must still load the bundle, which a phone has on disk, so only the server is cut off. */
export async function restartOffline(page) {
  await page.route(`${urls.api}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}
