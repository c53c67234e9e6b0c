import { expect, test } from './support.js';

const SOLD_PRODUCTS = [
  ['debit_card', 'fixed_deposit'],
  ['debit_card', 'accident_cover'],
  ['debit_card', 'fixed_deposit', 'personal_loan'],
  ['debit_card'],
  ['fixed_deposit', 'accident_cover'],
];
const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

async function createMonthOfWork(factories, agent, accountCount) {
  for (let index = 0; index < accountCount; index += 1) {
    const lead = await factories.createLead(agent);
    await factories.createLead(agent);
    const isCurrent = index % 4 === 3;
    await factories.createAccount(agent, {
      leadId: index % 5 === 0 ? null : lead.id,
      status: index % 6 === 5 ? 'pending_kyc' : 'active',
      accountType: isCurrent ? 'current' : 'savings',
      products: isCurrent ? ['debit_card'] : SOLD_PRODUCTS[index % SOLD_PRODUCTS.length],
    });
  }
}

test('a supervisor in both scopes, and offline', async ({ capture, factories, openApp, page }) => {
  const supervisor = await factories.createAgent({ name: 'Meera Nair', role: 'supervisor' });
  await createMonthOfWork(factories, supervisor, 24);
  for (const name of ['Venkatanarasimharajuvaripeta Subramaniam', 'मीरा जोशी']) {
    const colleague = await factories.createAgent({ name, branchId: supervisor.branchId });
    await createMonthOfWork(factories, colleague, 5);
    const lead = await factories.createLead(colleague);
    await factories.createFollowUp(colleague, {
      leadId: lead.id,
      dueAt: new Date(Date.now() - TWO_DAYS_MS),
    });
  }
  const phone = await openApp({ agent: supervisor });
  await expect(page.getByText('Accounts by type')).toBeVisible();
  await capture('loaded');

  await page.getByRole('tab', { name: 'Branch' }).click();
  await expect(page.getByText('By agent')).toBeVisible();
  await capture('branch', { isTall: true });

  await phone.setOnline(false);
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await capture('offline');

  await page.getByRole('tab', { name: 'Today' }).click();
  await capture('offline-without-data');
});

test('no records', async ({ capture, openApp, page }) => {
  await openApp();
  await expect(page.getByText('Add your first lead')).toBeVisible();
  await capture('empty');
});

test('five-digit counts and 12 products', async ({ api, capture, openApp, page, server }) => {
  const { body } = await api.get('/dashboard', { period: 'month' });
  const productsSoldByProduct = Array.from({ length: 12 }, (_, index) => ({
    productId: `product_${index}`,
    name: index === 1 ? 'Pradhan Mantri Jeevan Jyoti Bima Yojana' : `Product ${index + 1}`,
    count: Math.ceil(32_000 / (index + 1) ** 3),
  }));
  const json = {
    ...body,
    hasRecords: true,
    accountsCreated: 24_518,
    accountsActivated: 21_004,
    productsSold: 38_306,
    leadsConverted: 18_402,
    leadsCreated: 15_020,
    conversionRate: 18_402 / 15_020,
    accountsByType: [
      { accountType: 'savings', count: 24_518 },
      { accountType: 'current', count: 0 },
    ],
    productsSoldByProduct,
  };
  await page.route(`${server.url}/dashboard*`, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp();
  await expect(page.getByText('38,306')).toBeVisible();
  await capture('large-counts', { isTall: true });
});

test('loading', async ({ capture, holdRequests, openApp, page }) => {
  await holdRequests('/dashboard');
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});

test('load error', async ({ capture, failRequests, openApp, page }) => {
  await failRequests('/dashboard');
  await openApp();
  await expect(page.getByText("Couldn't load your numbers")).toBeVisible();
  await capture('error');
});
