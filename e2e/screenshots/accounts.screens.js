import { createSteps } from '../support/steps.js';
import { expect, test } from './support.js';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshmi Subrahmanyam Chandrasekhar';
const ACCOUNTS = [
  ['मीरा जोशी', 'pending_verification', { products: ['accident_cover'] }],
  ['Lata Kulkarni', 'kyc_failed', {}],
  ['Joseph Mathew', 'kyc_verified', { products: ['accident_cover'] }],
  [
    'Farhan Ali',
    'pending_kyc',
    { accountType: 'current', products: ['debit_card', 'business_loan'] },
  ],
  [
    'Ananya Rao',
    'active',
    {
      kitNumber: 'IK-2041-0187',
      products: ['debit_card', 'fixed_deposit'],
      preferredProduct: 'fixed_deposit',
      nominee: { name: 'Vikram Rao', relation: 'Spouse', dob: '02/06/1991' },
      notes: 'Prefers calls after 5 pm.',
    },
  ],
];

async function createDrafts(factories, agent) {
  await factories.createDraft(agent, {
    currentStep: 1,
    products: [],
    occupation: '',
    incomeBand: null,
    initialDeposit: '',
    customer: { fullName: '', dob: '', mobile: '', address: '', idType: null, idNumber: '' },
  });
  await factories.createDraft(agent, {
    currentStep: 2,
    accountType: 'current',
    products: ['business_loan', 'debit_card'],
    customer: { fullName: LONG_NAME, dob: '14/0' },
  });
  await factories.createDraft(agent, { currentStep: 3, customer: { fullName: 'Kavita Joshi' } });
}

test('the list and each status', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton, getRow, openAccount, openTab } = createSteps(page);
  for (const [index, [fullName, status, fields]] of ACCOUNTS.entries()) {
    const mobile = `98450${10353 + index * 1117}`;
    const lead = await factories.createLead(agent, { fullName, mobile });
    await factories.createAccount(agent, {
      status,
      leadId: lead.id,
      customer: { fullName, mobile },
      ...fields,
    });
  }
  await openApp();
  await openTab('Accounts');
  await getRow('Ananya Rao').waitFor();
  await capture('list');

  for (const [fullName, status] of ACCOUNTS) {
    await openAccount(fullName);
    await getButton('View lead').waitFor();
    await capture(`detail-${status}`, { isTall: status === 'active' });
    await getButton('Go back').click();
  }
});

test('filters and search', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton, getRow } = createSteps(page);
  await factories.createAccount(agent);
  await openApp();
  await page.getByRole('button', { name: /^Accounts created/ }).click();
  await getRow('Ananya Rao').waitFor();
  await capture('from-tile');

  await getButton('Status').click();
  await capture('status-sheet');
  await getButton('Close').click();
  await getButton('Search').click();
  await page.getByRole('searchbox').fill('Zoya');
  await getButton('Clear filters').waitFor();
  await capture('no-matches');
});

test('drafts', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton, getRow, openTab } = createSteps(page);
  await createDrafts(factories, agent);
  const phone = await openApp();
  await openTab('Accounts');
  await page.getByText('No accounts yet').waitFor();
  await capture('empty');

  await openTab('Drafts');
  await getRow('Kavita Joshi').waitFor();
  await capture('drafts');
  await phone.setOnline(false);
  await capture('drafts-offline');

  await getRow('Unnamed draft').click();
  await capture('detail-blank-draft', { isTall: true });
  await getButton('Go back').click();
  await getRow('Kavita Joshi').click();
  await capture('detail-draft');
  await getButton('Discard draft').click();
  await capture('discard-sheet');
});

test('the confirmation after Submit', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton, openTab } = createSteps(page);
  await factories.createDraft(agent);
  await factories.createDraft(agent, { customer: { fullName: 'Kavya' } });
  const phone = await openApp();
  await openTab('Accounts');
  await openTab('Drafts');

  await getButton('Continue: Ananya Rao').click();
  await getButton('Submit').click();
  await getButton('Run KYC').waitFor();
  await capture('detail-submitted');

  await getButton('Go back').click();
  await phone.setOnline(false);
  await getButton('Continue: Kavya').click();
  await getButton('Save on this phone').click();
  await getButton('Run KYC').waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await capture('detail-saved-on-phone');
});

test("a supervisor's view", async ({ agent, factories, openApp, page, capture }) => {
  const { getRow, openTab } = createSteps(page);
  const supervisor = await factories.createAgent({ role: 'supervisor', branchId: agent.branchId });
  await factories.createAccount(agent, { status: 'kyc_failed' });
  await factories.createAccount(agent, {
    status: 'pending_verification',
    products: ['debit_card', 'fixed_deposit', 'accident_cover', 'personal_loan'],
    customer: { fullName: LONG_NAME },
  });
  await openApp({ agent: supervisor });
  await openTab('Accounts');
  await openTab('Branch');
  await getRow(LONG_NAME).waitFor();
  await capture('branch');

  await getRow(LONG_NAME).click();
  await page.getByText('You can only view it').waitFor();
  await capture('detail-read-only');
});

test('five-digit counts and 12 products', async ({
  api,
  agent,
  factories,
  openApp,
  page,
  server,
  capture,
}) => {
  const { getButton, getRow, openTab } = createSteps(page);
  const { id } = await factories.createAccount(agent, { customer: { fullName: LONG_NAME } });
  const { body: snapshot } = await api.get('/offline-snapshot');
  const products = Array.from({ length: 12 }, (_, index) => ({
    ...snapshot.products[0],
    id: `plan_${index}`,
    name: `Senior citizens' savings plan ${index + 1}`,
  }));
  const account = { ...snapshot.accounts[0], products: products.map((product) => product.id) };
  const responsesByPath = {
    '/offline-snapshot': { ...snapshot, products, accounts: [account] },
    '/accounts?*': { items: [account], nextCursor: null, totalCount: 38306 },
    '/drafts?*': { items: [], nextCursor: null, totalCount: 10250 },
    [`/accounts/${id}`]: account,
  };
  for (const [path, json] of Object.entries(responsesByPath)) {
    await page.route(server.url + path, (route) =>
      route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  }
  await openApp();
  await openTab('Accounts');
  await page.getByText('Opened · 38,306').waitFor();
  await capture('large-counts');

  await getButton('Product').click();
  await capture('product-sheet');
  await getButton('Close').click();
  await getRow(LONG_NAME).click();
  await capture('detail-long', { isTall: true });
});

test('loading', async ({ openApp, page, capture, holdRequests }) => {
  await holdRequests('/offline-snapshot');
  await holdRequests('/accounts');
  await openApp();
  await createSteps(page).openTab('Accounts');
  await capture('loading');
});

test('a failed load', async ({ openApp, page, capture, failRequests }) => {
  await failRequests('/offline-snapshot');
  await failRequests('/accounts');
  await openApp();
  await createSteps(page).openTab('Accounts');
  await page.getByText("Couldn't load your accounts").waitFor();
  await capture('error');
});
