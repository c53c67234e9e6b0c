import { expect, test } from './support/index.js';

const HIGH_PRIORITY_RED = 'rgb(229, 56, 59)';

async function fillNewLead(page, mobile) {
  await page.getByRole('tab', { name: 'Leads' }).click();
  await expect(page.getByText('No leads yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add lead' }).click();
  await page.getByLabel('Full name').fill('Ananya Rao');
  await page.getByLabel('Mobile', { exact: true }).fill(mobile);
}

test('a new High lead has a red dot, the status New and one history event', async ({
  openApp,
  page,
}) => {
  await openApp();
  await fillNewLead(page, '9845014821');

  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Save lead' }).click();

  await expect(page.getByTestId('status-event')).toHaveText([/^NewAdded by you/]);
  await page.getByRole('button', { name: 'Go back' }).click();
  const row = page.getByTestId('lead-row').filter({ hasText: 'Ananya Rao' });
  await expect(row.getByText('New', { exact: true })).toBeVisible();
  await expect(row.getByTestId('priority-dot-high')).toHaveCSS(
    'background-color',
    HIGH_PRIORITY_RED,
  );
});

test('a 9-digit mobile shows a field error and saves nothing', async ({ api, openApp, page }) => {
  await openApp();
  await fillNewLead(page, '984501482');

  await page.getByRole('button', { name: 'Save lead' }).click();

  await expect(page.getByText('Enter all 10 digits. This has 9.')).toBeVisible();
  expect((await api.get('/leads')).body.items).toEqual([]);
});
