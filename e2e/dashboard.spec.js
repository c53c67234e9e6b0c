import { createSteps } from './support/steps.js';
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

test("a second phone's dashboard follows Submit and activation without a refresh", async ({
  agent,
  factories,
  openApp,
  openSecondApp,
  page,
}) => {
  const { enterKitNumber, getButton, openTab } = createSteps(page);
  await factories.createDraft(agent, { products: ['debit_card', 'fixed_deposit'] });
  const { page: secondPage } = await openSecondApp();
  await expect(getTile(secondPage, 'Accounts created', 0)).toBeVisible();
  await openApp();
  await openTab('Accounts');
  await openTab('Drafts');
  await getButton('Continue: Ananya Rao').click();

  await getButton('Submit').click();

  await expect(getTile(secondPage, 'Accounts created', 1)).toBeVisible();
  await expect(getTile(secondPage, 'Products sold', 0)).toBeVisible();

  await getButton('Run KYC').click();
  await getButton('Verify').click();
  await enterKitNumber(agent.kits[0].kitNumber);
  await getButton('Confirm and issue').click();

  await expect(getTile(secondPage, 'Products sold', 2)).toBeVisible();
});
