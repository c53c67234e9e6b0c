import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';

test('filtering by Savings shows only the Savings account', async ({
  agent,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getRow, openTab } = createSteps(page);
  await factories.createAccount(agent, { accountType: 'savings', customer: { fullName: 'Kavya' } });
  await factories.createAccount(agent, { accountType: 'current', customer: { fullName: 'Imran' } });
  await openApp();
  await openTab('Accounts');
  await expect(getRow('Imran')).toBeVisible();

  await getButton('Type').click();
  await page.getByRole('radio', { name: /^Savings/ }).click();

  await expect(page.getByRole('tab', { name: 'Opened · 1' })).toBeVisible();
  await expect(getRow('Kavya')).toBeVisible();
  await expect(getRow('Imran')).toBeHidden();
});
