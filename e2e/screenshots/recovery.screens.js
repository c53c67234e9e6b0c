import { expect, test } from './support.js';

/** Removes the errors that a test provoked, which would otherwise fail it. */
function takeErrors(phone) {
  return phone.errors.splice(0);
}

test('a render error', async ({ api, capture, openApp, page, server }) => {
  const { body } = await api.get('/dashboard', { period: 'month' });
  const json = { ...body, hasRecords: true, accountsByType: null };
  await page.route(`${server.url}/dashboard*`, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  const phone = await openApp();
  await expect(page.getByText('Swagat ran into a problem')).toBeVisible();
  await capture('render-error');
  expect(takeErrors(phone)).not.toEqual([]);
});

test('unreadable storage', async ({ capture, openApp, page }) => {
  const phone = await openApp();
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unreadable');
    };
    Object.defineProperty(Storage.prototype, 'length', { get: Storage.prototype.getItem });
  });
  await phone.restart();
  await expect(page.getByText("Couldn't open your work")).toBeVisible();
  await capture('storage-error');
  expect(takeErrors(phone)).not.toEqual([]);
});
