import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { pressButton, pressControl, renderApp, startFakeServer } from '../../support';

const LAST_YEAR = new Date(Date.now() - 365 * 24 * 60 * 60 * 1000).toISOString();

let server;
let app;

beforeEach(async () => {
  server = await startFakeServer();
});

const showAccounts = (params) => app.navigate(ROUTES.tabs, { screen: ROUTES.accounts, params });
const waitUntilGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function openAccounts({ agent } = {}) {
  app = await renderApp({ server, agent });
  await showAccounts();
}

function createAccount(fullName, fields) {
  return server.createAccount({ customer: { fullName }, ...fields });
}

async function chooseFilter(label, option) {
  await pressButton(label);
  await pressControl('radio', option);
}

describe('the Opened tab', () => {
  test('a row shows the name, type, branch, products and status', async () => {
    createAccount('Kavya', { products: ['debit_card', 'fixed_deposit'] });
    await openAccounts();

    expect(await screen.findByRole('button', { name: /Kavya/ })).toHaveTextContent(
      /Kavya.*Savings · Kothrud.*Pending KYC.*Debit card.*Fixed deposit/,
    );
  });

  test('a row counts the products that it has no room for', async () => {
    const products = ['debit_card', 'credit_card', 'fixed_deposit', 'life_insurance'];
    createAccount('Kavya', { products });
    await openAccounts();

    expect(await screen.findByText('+2 more')).toBeOnTheScreen();
  });

  test('each tab shows its count', async () => {
    createAccount('Kavya');
    createAccount('Imran');
    server.createDraft();
    await openAccounts();

    expect(await screen.findByRole('tab', { name: 'Opened · 2' })).toBeSelected();
    expect(await screen.findByRole('tab', { name: 'Drafts · 1' })).not.toBeSelected();
  });

  test('Open account starts the wizard', async () => {
    createAccount('Kavya');
    await openAccounts();

    await pressButton('Open account');

    expect(await screen.findByRole('radio', { name: 'Savings' })).not.toBeChecked();
  });
});

describe('filters', () => {
  beforeEach(async () => {
    createAccount('Kavya');
    createAccount('Imran', {
      accountType: 'current',
      products: ['business_loan'],
      status: 'active',
    });
    await openAccounts();
    await screen.findByText('Kavya');
  });

  test.each([
    ['Type', /^Current/],
    ['Product', 'Business loan'],
    ['Status', 'Active'],
  ])('the %s filter keeps only the matching accounts', async (label, option) => {
    await chooseFilter(label, option);

    await waitUntilGone('Kavya');
    expect(screen.getByText('Imran')).toBeOnTheScreen();
  });

  test('search keeps only the matching accounts', async () => {
    await pressButton('Search');
    await app.user.type(screen.getByRole('searchbox'), 'imr');

    await waitUntilGone('Kavya');
    expect(screen.getByText('Imran')).toBeOnTheScreen();
  });

  test('closing the search removes it', async () => {
    await pressButton('Search');
    await app.user.type(screen.getByRole('searchbox'), 'imr');
    await waitUntilGone('Kavya');

    await pressButton('Close search');

    expect(await screen.findByText('Kavya')).toBeOnTheScreen();
  });

  test('Clear filters restores a list that has no matches', async () => {
    await chooseFilter('Status', 'KYC failed');

    await pressButton('Clear filters');

    expect(await screen.findByText('Kavya')).toBeOnTheScreen();
  });

  test('the status filter does not apply to drafts', async () => {
    server.createDraft({ customer: { fullName: 'Lata' } });
    await chooseFilter('Status', 'Active');

    await pressControl('tab', /^Drafts/);

    expect(await screen.findByText('Lata')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Status/ })).toBeNull();
  });
});

describe('a period from a dashboard tile', () => {
  beforeEach(() => {
    createAccount('Kavya');
    createAccount('Imran', { status: 'active', submittedAt: LAST_YEAR });
  });

  test.each([
    [{ submittedIn: 'month' }, 'Created this month', 'Kavya', 'Imran'],
    [{ activatedIn: 'today' }, 'Activated today', 'Imran', 'Kavya'],
  ])('%j lists only the counted accounts', async (params, chipLabel, countedName, otherName) => {
    await openAccounts();

    await showAccounts(params);

    expect(await screen.findByText(chipLabel)).toBeOnTheScreen();
    expect(await screen.findByText(countedName)).toBeOnTheScreen();
    expect(screen.queryByText(otherName)).toBeNull();
  });

  test('the same period again selects Opened and clears the other filters', async () => {
    await openAccounts();
    await showAccounts({ submittedIn: 'month' });
    await chooseFilter('Type', /^Current/);
    await pressControl('tab', /^Drafts/);

    await showAccounts({ submittedIn: 'month' });

    expect(await screen.findByText('Kavya')).toBeOnTheScreen();
  });

  test("a period clears a supervisor's agent filter", async () => {
    await openAccounts({ agent: server.createAgent({ role: 'supervisor', name: 'Ravi Menon' }) });
    await pressControl('tab', 'Branch');
    await chooseFilter('Agent', 'Ravi Menon');

    await showAccounts({ submittedIn: 'month' });

    expect(await screen.findByText('Kavya')).toBeOnTheScreen();
  });

  test('a removed period stays removed after a visit to another tab', async () => {
    await openAccounts();
    await showAccounts({ submittedIn: 'month' });

    await pressButton('Remove filter: Created this month');
    await pressControl('tab', 'Profile');
    await pressControl('tab', 'Accounts');

    expect(await screen.findByText('Imran')).toBeOnTheScreen();
  });
});

describe('the Drafts tab', () => {
  async function openDrafts(options) {
    server.createDraft({ currentStep: 3 });
    await openAccounts(options);
    await pressControl('tab', /^Drafts/);
  }

  test('a row shows the step that the draft has reached', async () => {
    await openDrafts();

    expect(await screen.findByText('Step 3 of 5 · Product Interest')).toBeOnTheScreen();
  });

  test('Continue opens the wizard at that step', async () => {
    await openDrafts();

    await pressButton('Continue: Meera Joshi');

    expect(await screen.findByRole('heading', { name: 'Product Interest' })).toBeOnTheScreen();
  });

  test('the row opens Account detail', async () => {
    await openDrafts();

    await app.user.press(await screen.findByText('Meera Joshi'));

    expect(await screen.findByRole('button', { name: 'Continue draft' })).toBeOnTheScreen();
  });

  test("a colleague's draft names its owner and has no Continue", async () => {
    await openDrafts({ agent: server.createAgent({ role: 'supervisor', name: 'Ravi Menon' }) });

    await pressControl('tab', 'Branch');

    expect(await screen.findByText(/Asha Nair/)).toBeOnTheScreen();
    expect(screen.queryByText('Continue')).toBeNull();
  });
});

describe('states', () => {
  test('a skeleton shows while the accounts load', async () => {
    server.holdRequests('GET /accounts');
    await openAccounts();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('an empty list offers Open account once', async () => {
    await openAccounts();

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Open account' })).toHaveLength(1);
  });

  test('Retry repeats a failed load', async () => {
    createAccount('Kavya');
    server.failRequests('GET /offline-snapshot');
    server.failRequests('GET /accounts');
    await openAccounts();
    await screen.findByText("Couldn't load your accounts");

    server.clearFaults();
    await pressButton('Retry');

    expect(await screen.findByText('Kavya')).toBeOnTheScreen();
  });

  test('offline, the stored accounts show below the connection banner', async () => {
    createAccount('Kavya');
    app = await renderApp({ server });
    await app.waitForSnapshot();
    await app.setOnline(false);

    await showAccounts();

    expect(await screen.findByText('Kavya')).toBeOnTheScreen();
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });
});
