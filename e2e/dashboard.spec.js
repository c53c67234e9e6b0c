import { expect, test } from './support/index.js';

function getTile(page, label, count) {
  return page.getByRole('button', { name: `${label}: ${count}`, exact: true });
}

test("a new agent's dashboard shows zeros, no rate and the first step", async ({
  openApp,
  page,
}) => {
  await openApp();

  await expect(getTile(page, 'Accounts created', 0)).toBeVisible();
  await expect(getTile(page, 'Products sold', 0)).toBeVisible();
  await expect(getTile(page, 'Leads converted', 0)).toBeVisible();
  await expect(page.getByText('—', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add your first lead' })).toBeVisible();
});
