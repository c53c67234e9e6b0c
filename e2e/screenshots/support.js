/**
 * Adds fixtures for `npm run screenshots` to those of ../support.
 *
 * - `capture(name, { isTall })`: writes screenshots/<size>/<area>-<name>.png for each phone size,
 *   and fails on a serious accessibility violation. `isTall` adds an image of the unscrolled rest.
 * - `holdRequests(path)` and `failRequests(path)`: for loading and error states. The path
 *   '/offline-snapshot' keeps the phone from having stored data to show instead.
 */
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '../support/index.js';

export { expect };

const OUTPUT_DIRECTORY = new URL('../../screenshots', import.meta.url).pathname;
// The default size is last, so that the test goes on in it.
const PHONE_SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const TALL_SIZE = { width: 390, height: 1700 };
const LAYOUT_DELAY_MS = 250;

async function findSeriousViolations(page) {
  // These rules concern the preview's HTML document, which a phone does not have.
  const builder = new AxeBuilder({ page }).disableRules(['document-title', 'html-has-lang']);
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

function routeApiPath({ page, server }, apiPath, handleRoute) {
  return page.route((url) => url.origin === server.url && url.pathname === apiPath, handleRoute);
}

export const test = baseTest.extend({
  capture: ({ page }, use, testInfo) =>
    use(async (name, { isTall = false } = {}) => {
      const fileName = `${path.basename(testInfo.file, '.screens.js')}-${name}.png`;
      for (const size of isTall ? [TALL_SIZE, ...PHONE_SIZES] : PHONE_SIZES) {
        await page.setViewportSize(size);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const sizeName = `${size.width}x${size.height}`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, fileName) });
      }
      expect.soft(await findSeriousViolations(page), `violations in ${fileName}`).toEqual([]);
    }),

  holdRequests: ({ page, server }, use) =>
    use((apiPath) => routeApiPath({ page, server }, apiPath, () => {})),

  failRequests: ({ page, server }, use) =>
    use((apiPath) =>
      routeApiPath({ page, server }, apiPath, (route) =>
        route.fulfill({
          status: 500,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code: 'internal_error', message: 'Internal error' },
        }),
      ),
    ),
});
