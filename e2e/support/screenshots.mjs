import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures.mjs';
import { urls } from './stack.mjs';

const VARIANTS = [
  { themeName: 'light', width: 390, height: 844 },
  { themeName: 'dark', width: 390, height: 844 },
  { themeName: 'light', width: 320, height: 640 },
  { themeName: 'dark', width: 320, height: 640 },
];

// A picture has no condition to wait for: this covers the longest transition, a sheet's.
const SETTLE_MS = 450;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/**
 * Runs `showScreens({page, themeName, capture})` in each theme and width.
 * `capture(name)` writes `screenshots/<theme>-<width>/<name>.png` and checks the screen with axe.
 */
export function defineScreenshots(title, showScreens) {
  for (const { themeName, width, height } of VARIANTS) {
    test(`${title} ${themeName}-${width}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      async function capture(name) {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${themeName}-${width}/${name}.png` });
        if (width === 390) expect.soft(await listSeriousViolations(page), name).toEqual([]);
      }
      await showScreens({ page, themeName, capture });
    });
  }
}

function matchApiPath(pathPattern) {
  return (url) => url.origin === urls.api && pathPattern.test(url.pathname + url.search);
}

/** Holds the matching API requests, for a loading state. Returns a function that makes them fail. */
export async function holdRequests(page, pathPattern) {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(matchApiPath(pathPattern), (route) => failure.then(() => route.abort()));
  return failRequests;
}
