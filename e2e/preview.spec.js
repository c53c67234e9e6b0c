// The other tests rely on these properties of the preview's storage.
import { expect, test } from './support/index.js';

const CUSTOMER_NAME = 'Kavya Menon';

function readStoredSnapshot(page) {
  return page.evaluate(async () => {
    const cache = await caches.open('files');
    const request = (await cache.keys()).find(({ url }) => url.endsWith('snapshot'));
    return request ? (await cache.match(request)).text() : null;
  });
}

let phone;

test.beforeEach(async ({ agent, factories, openApp, page }) => {
  await factories.createLead(agent, { fullName: CUSTOMER_NAME });
  phone = await openApp();
  await expect.poll(() => readStoredSnapshot(page)).not.toBeNull();
});

test('stored data survives a restart without a connection', async ({ page }) => {
  await phone.setOnline(false);
  await phone.restart();
  await page.getByRole('tab', { name: 'Leads' }).click();

  await expect(page.getByText(CUSTOMER_NAME)).toBeVisible();
});

test('stored data is encrypted', async ({ page }) => {
  const storedText = await readStoredSnapshot(page);

  expect(storedText + Buffer.from(storedText, 'base64')).not.toContain(CUSTOMER_NAME);
});
