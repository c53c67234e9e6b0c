import { expect, pressButton, test } from './support.js';
import { LONG_NAME } from './values.js';

const chooseRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });

async function convertLead(page, { fullName }) {
  await page.getByRole('tab', { name: 'Leads' }).click();
  await page.getByTestId('lead-row').filter({ hasText: fullName }).click();
  await pressButton(page, 'Convert to account');
}

/** Creates a lead with a draft, which is complete apart from `fields`. */
async function createLeadWithDraft(factories, agent, fields) {
  const lead = await factories.createLead(agent);
  const draft = await factories.createDraft(agent, { leadId: lead.id, ...fields });
  return { lead, draft };
}

test('five steps', async ({ agent, factories, openApp, page, capture }) => {
  const lead = await factories.createLead(agent, {
    mobile: '9845014821',
    email: 'ananya.rao@example.com',
    productInterest: ['debit_card', 'fixed_deposit'],
    notes: 'Prefers calls after 5 pm.',
  });
  await openApp();
  await convertLead(page, lead);
  await capture('1-empty');
  await chooseRadio(page, 'Savings');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await capture('1');

  await pressButton(page, 'Next');
  await getInput(page, 'Date of birth').fill('14/03/1994');
  await getInput(page, 'Address').fill('12, 4th Cross, Jayanagar, Bengaluru');
  await chooseRadio(page, 'Tax ID');
  await getInput(page, 'ID number').fill('ABCPR1234K');
  await capture('2', { isTall: true });

  await pressButton(page, 'Next');
  await capture('3-without-nominee');
  await page.getByRole('switch', { name: 'Preferred: Fixed deposit' }).click();
  await pressButton(page, 'Add nominee');
  await getInput(page, "Nominee's name").fill('Anu Rao');
  await pressButton(page, 'Relation');
  await capture('3-relation');
  await page.getByRole('radio', { name: 'Daughter' }).click();
  await getInput(page, 'Date of birth').fill('02/08/2019');
  await getInput(page, "Guardian's name").fill('Vikram Rao');
  await capture('3', { isTall: true });

  await pressButton(page, 'Next');
  await capture('4-empty');
  await chooseRadio(page, 'Salaried');
  await chooseRadio(page, '₹50k–1 lakh');
  await chooseRadio(page, '₹5,000');
  await capture('4');

  await pressButton(page, 'Next');
  await capture('5', { isTall: true });
  await pressButton(page, 'Discard draft');
  await capture('discard');
});

test('errors and notices', async ({ agent, factories, openApp, page, capture }) => {
  await factories.createLead(agent, { fullName: 'Vikram Rao', mobile: '9845014821' });
  const { lead } = await createLeadWithDraft(factories, agent, {
    accountType: 'current',
    businessName: '',
    products: ['accident_cover', 'personal_loan'],
    customer: {
      fullName: 'मीरा जोशी',
      dob: '31/02/1990',
      mobile: '9845014821',
      idNumber: 'ABC123',
    },
  });
  await openApp();
  await convertLead(page, lead);
  await capture('5-incomplete', { isTall: true });
  await pressButton(page, 'Submit');
  await capture('2-errors', { isTall: true });
  await getInput(page, 'Date of birth').fill('28/02/1990');
  await pressButton(page, 'Return to Review');
  await capture('3-excluded');
  await page.getByRole('checkbox', { name: 'Business loan' }).click();
  await pressButton(page, 'Return to Review');
  await capture('4-current-error');
});

test('long name and 12 products', async ({
  agent,
  api,
  factories,
  openApp,
  page,
  server,
  capture,
}) => {
  const customer = { fullName: LONG_NAME, email: 'venkata.suryanarayana.chakravarthy@example.com' };
  const { lead } = await createLeadWithDraft(factories, agent, { customer, currentStep: 1 });
  // Products belong to the whole bank, so storing these would change the other tests' screens.
  const { body: snapshot } = await api.get('/offline-snapshot');
  const schemes = Array.from({ length: 8 }, (_, index) => ({
    id: `scheme_${index}`,
    name: index === 0 ? 'Pradhan Mantri Jeevan Jyoti Bima Yojana' : `Savings scheme ${index}`,
    category: index === 0 ? 'insurance' : 'deposit',
    accountTypes: ['savings'],
  }));
  const json = { ...snapshot, products: [...snapshot.products, ...schemes] };
  await page.route(`${server.url}/offline-snapshot`, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp();
  await convertLead(page, lead);
  await capture('1-long');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: schemes[0].name }).click();
  await page.getByRole('switch', { name: schemes[0].name }).click();
  await capture('3-long');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await capture('5-long');
});

test('Submit that fails', async ({ agent, factories, openApp, page, capture, failRequests }) => {
  const { lead, draft } = await createLeadWithDraft(factories, agent);
  await failRequests(`/drafts/${draft.id}/submit`);
  const phone = await openApp();
  await convertLead(page, lead);
  await phone.setOnline(false);
  await expect(page.getByRole('button', { name: 'Save on this phone' })).toBeVisible();
  await capture('5-offline');
  await phone.setOnline(true);
  await pressButton(page, 'Submit');
  await expect(page.getByText(/^The server had a problem/)).toBeVisible();
  await capture('5-failed');
});

test('Submit for a lost lead', async ({ agent, api, factories, openApp, page, capture }) => {
  const { lead } = await createLeadWithDraft(factories, agent);
  await openApp();
  await convertLead(page, lead);
  await api.post(`/leads/${lead.id}/status-events`, { to: 'lost' });
  await pressButton(page, 'Submit');
  await expect(page.getByRole('button', { name: 'Reopen the lead and submit' })).toBeVisible();
  await capture('5-refused');
});

test('full storage', async ({ agent, factories, openApp, page, capture }) => {
  const { lead } = await createLeadWithDraft(factories, agent, { currentStep: 3 });
  await openApp();
  await convertLead(page, lead);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
  await page.getByRole('checkbox', { name: 'Fixed deposit' }).click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await capture('not-saved');
  await pressButton(page, 'Close');
  await capture('leave-unsaved');
});

test('loading, and offline without products', async ({ openApp, page, capture, holdRequests }) => {
  await holdRequests('/offline-snapshot');
  await holdRequests('/products');
  const phone = await openApp();
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await pressButton(page, 'Open account');
  await capture('loading');
  await phone.setOnline(false);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await capture('offline');
});
