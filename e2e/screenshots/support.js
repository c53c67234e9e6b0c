/**
 * Adds fixtures for `npm run screenshots` to those of ../support.
 *
 * - `capture(name, { isTall })`: writes screenshots/<size>/<area>-<name>.png for each phone size
 *   and for the smallest at 130% text size, and fails on a serious accessibility violation.
 *   `isTall` adds an image of the unscrolled rest.
 * - `holdRequests(path)` and `failRequests(path, { status, code })`: for loading and error states.
 *   The path '/offline-snapshot' keeps the phone from having stored data to show instead.
 */
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '../support/index.js';
import { scaleText } from './scaleText.js';
import { createStaffFactories } from './staffFactories.js';

export { expect };

const OUTPUT_DIRECTORY = new URL('../../screenshots', import.meta.url).pathname;
// The default size is last, so that the test goes on in it.
const PHONE_SIZES = [
  { width: 360, height: 640 },
  { width: 360, height: 640, textPercent: 130 },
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

async function writeScreenshot(page, { width, height, textPercent }, fileName) {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const restoreText = textPercent ? await scaleText(page, textPercent / 100) : null;
  const sizeName = `${width}x${height}${textPercent ? `-text-${textPercent}` : ''}`;
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, fileName) });
  await restoreText?.();
}

function routeApiPath({ page, server }, apiPath, handleRoute) {
  return page.route((url) => url.origin === server.url && url.pathname === apiPath, handleRoute);
}

/** Presses the last button with `name`, which is that of the top screen or sheet. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export const test = baseTest.extend({
  factories: ({ factories }, use) => use({ ...factories, ...createStaffFactories(factories) }),

  capture: ({ page }, use, testInfo) =>
    use(async (name, { isTall = false } = {}) => {
      const fileName = `${path.basename(testInfo.file, '.screens.js')}-${name}.png`;
      for (const size of isTall ? [TALL_SIZE, ...PHONE_SIZES] : PHONE_SIZES) {
        await writeScreenshot(page, size, fileName);
      }
      expect.soft(await findSeriousViolations(page), `violations in ${fileName}`).toEqual([]);
    }),

  holdRequests: ({ page, server }, use) =>
    use((apiPath) => routeApiPath({ page, server }, apiPath, () => {})),

  failRequests: ({ page, server }, use) =>
    use((apiPath, { status = 500, code = 'internal_error' } = {}) =>
      routeApiPath({ page, server }, apiPath, (route) =>
        route.fulfill({
          status,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code, message: code },
        }),
      ),
    ),
});
