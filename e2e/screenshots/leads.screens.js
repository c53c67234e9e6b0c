import { expect, pressButton, test } from './support.js';
import { getRelativeTime, LONG_NAME } from './values.js';

const openLeads = (page) => page.getByRole('tab', { name: 'Leads' }).click();

async function openLead(page, fullName) {
  await openLeads(page);
  await page.getByTestId('lead-row').filter({ hasText: fullName }).click();
  await expect(page.getByRole('heading', { name: 'Status history' })).toBeVisible();
}

async function createWorkedLead(factories, agent) {
  const lead = await factories.createLead(agent, {
    mobile: '9845014821',
    email: 'ananya.rao@example.com',
    priority: 'high',
    source: 'referral',
    productInterest: ['debit_card', 'fixed_deposit'],
    notes: 'Prefers calls after 5 pm.',
    createdAt: getRelativeTime(-0.001),
    statusChanges: [
      { to: 'contacted', at: getRelativeTime(-0.0005) },
      { to: 'interested', at: new Date(), note: 'Wants a salary account' },
    ],
  });
  await factories.createFollowUp(agent, { leadId: lead.id, note: 'Collect PAN card' });
  await factories.createFollowUp(agent, { leadId: lead.id, doneAt: getRelativeTime(-2) });
  return lead;
}

async function createLeads(factories, agent) {
  await createWorkedLead(factories, agent);
  const leads = [
    { fullName: 'Imran Sheikh', priority: 'high' },
    { fullName: 'मीरा जोशी', status: 'contacted', dueAt: getRelativeTime(-2) },
    { fullName: LONG_NAME, status: 'interested', priority: 'low', dueAt: getRelativeTime(3) },
    { fullName: 'Joseph Mathew', status: 'converted', priority: 'low' },
    { fullName: 'Suresh Patil', status: 'lost' },
  ];
  for (const [index, { dueAt, ...fields }] of leads.entries()) {
    const createdAt = getRelativeTime(-0.002 * (index + 1));
    const mobile = `90000${31937 + index * 1117}`;
    const lead = await factories.createLead(agent, { mobile, createdAt, ...fields });
    if (dueAt) await factories.createFollowUp(agent, { leadId: lead.id, dueAt });
  }
}

test('list', async ({ agent, factories, openApp, page, capture }) => {
  await createLeads(factories, agent);
  const phone = await openApp();
  await page.getByRole('button', { name: /Leads converted/ }).click();
  await expect(page.getByText('1 lead', { exact: true })).toBeVisible();
  await capture('list-converted');
  await page.getByRole('button', { name: /Remove filter/ }).click();
  await expect(page.getByText('6 leads', { exact: true })).toBeVisible();
  await capture('list');
  await page.getByRole('searchbox').fill('Zubin');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('list-no-matches');
  await pressButton(page, 'Clear filters');
  await phone.setOnline(false);
  await expect(page.getByText(/^No connection/).last()).toBeVisible();
  await capture('list-offline');
});

test('empty list', async ({ openApp, page, capture }) => {
  await openApp();
  await openLeads(page);
  await expect(page.getByText('No leads yet')).toBeVisible();
  await capture('list-empty');
});

test('loading list', async ({ openApp, page, capture, holdRequests }) => {
  await holdRequests('/offline-snapshot');
  await holdRequests('/leads');
  await openApp();
  await openLeads(page);
  await capture('list-loading');
});

test('failed list', async ({ openApp, page, capture, failRequests }) => {
  await failRequests('/offline-snapshot');
  await failRequests('/leads');
  await openApp();
  await openLeads(page);
  await expect(page.getByText("Couldn't load your leads")).toBeVisible();
  await capture('list-error');
});

test('supervisor', async ({ agent, factories, openApp, page, capture }) => {
  await createLeads(factories, agent);
  const fields = { name: 'Rohan Desai', role: 'supervisor', branchId: agent.branchId };
  await openApp({ agent: await factories.createAgent(fields) });
  await page.getByRole('tab', { name: 'Branch' }).click();
  await openLeads(page);
  await expect(page.getByText('6 leads', { exact: true })).toBeVisible();
  await capture('list-branch');
  await openLead(page, 'Ananya Rao');
  await expect(page.getByText('Collect PAN card')).toBeVisible();
  await capture('detail-read-only');
});

test('form', async ({ agent, factories, openApp, page, capture }) => {
  await createWorkedLead(factories, agent);
  const phone = await openApp();
  await openLeads(page);
  await pressButton(page, 'Add lead');
  await capture('form', { isTall: true });
  await page.getByLabel('Full name').fill('Vikram Rao');
  await page.getByLabel('Mobile', { exact: true }).fill('984501482');
  await pressButton(page, 'Save lead');
  await capture('form-error');
  await page.getByLabel('Mobile', { exact: true }).fill('9845014821');
  await expect(page.getByText(/You already have this number/)).toBeVisible();
  await capture('form-duplicate');
  await pressButton(page, 'Close');
  await capture('form-discard');
  await pressButton(page, 'Keep editing');
  await phone.setOnline(false);
  await expect(page.getByRole('button', { name: 'Save on this phone' })).toBeVisible();
  await capture('form-offline');
  await pressButton(page, 'Save on this phone');
  await expect(page.getByRole('heading', { name: 'Status history' })).toBeVisible();
  await capture('detail-unsent');
});

test('detail and its sheets', async ({ agent, factories, openApp, page, capture }) => {
  await createWorkedLead(factories, agent);
  await openApp();
  await openLead(page, 'Ananya Rao');
  await expect(page.getByText('Spoke to the customer')).toBeVisible();
  await capture('detail', { isTall: true });
  await pressButton(page, 'More actions');
  await capture('menu');
  await pressButton(page, 'Delete');
  await capture('delete');
  await pressButton(page, 'Keep lead');
  await pressButton(page, 'Add follow-up');
  await capture('follow-up');
  await page.getByRole('button', { name: /^Date and time/ }).click();
  await capture('follow-up-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change status');
  await capture('status');
  await page.getByRole('radio', { name: 'Lost' }).last().click();
  await pressButton(page, 'Save status');
  await capture('status-lost');
});

test('lost lead with a long name', async ({ agent, factories, openApp, page, capture }) => {
  const productInterest = [];
  for (let index = 1; index <= 12; index += 1) {
    const product = { id: `scheme_${index}`, name: `Savings scheme ${index}`, category: 'deposit' };
    // Products belong to the whole bank. Withdrawn ones are not offered in the other tests.
    await factories.createProduct({ ...product, accountTypes: [] });
    productInterest.push(product.id);
  }
  await factories.createLead(agent, {
    fullName: LONG_NAME,
    email: 'venkata.satya.suryanarayana.chakravarthy@example.com',
    productInterest,
    statusChanges: [{ to: 'lost', note: 'Chose another bank' }],
  });
  await openApp();
  await openLead(page, LONG_NAME);
  await capture('detail-long');
  await pressButton(page, 'Convert to account');
  await capture('reopen');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit');
  await capture('form-edit', { isTall: true });
});

test.describe('detail without a stored copy', () => {
  let leadPath;

  test.beforeEach(async ({ agent, factories, openApp, page, holdRequests }) => {
    leadPath = `/leads/${(await factories.createLead(agent)).id}`;
    await holdRequests('/offline-snapshot');
    await openApp();
    await openLeads(page);
  });

  test('loading', async ({ page, capture, holdRequests }) => {
    await holdRequests(leadPath);
    await page.getByTestId('lead-row').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('detail-loading');
  });

  test('failed', async ({ page, capture, failRequests }) => {
    await failRequests(leadPath);
    await page.getByTestId('lead-row').click();
    await expect(page.getByText("Couldn't load this lead")).toBeVisible();
    await capture('detail-error');
  });

  test('not found', async ({ page, capture, failRequests }) => {
    await failRequests(leadPath, { status: 404, code: 'not_found' });
    await page.getByTestId('lead-row').click();
    await expect(page.getByText("Couldn't find this lead")).toBeVisible();
    await capture('detail-not-found');
  });
});

test('lead with a draft', async ({ agent, factories, openApp, page, capture }) => {
  const lead = await factories.createLead(agent, { fullName: 'मीरा जोशी' });
  await factories.createDraft(agent, { leadId: lead.id });
  await openApp();
  await openLead(page, lead.fullName);
  await capture('detail-draft');
});

test('converted lead', async ({ agent, factories, openApp, page, capture }) => {
  const lead = await factories.createLead(agent, { createdAt: getRelativeTime(-4) });
  await factories.createAccount(agent, { leadId: lead.id });
  await openApp();
  await openLead(page, lead.fullName);
  await capture('detail-converted');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await capture('delete-blocked');
});
