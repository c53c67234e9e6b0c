import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ROUTES } from '../../../navigation/routes';
import {
  findButton,
  KYC_REJECTION_REASON,
  pressButton,
  renderApp,
  startFakeServer,
} from '../../support';

const NEXT_ACTION_PATTERN = /Continue draft|Run KYC|Edit details and retry|Issue Instakit/;

let server;
let app;

beforeEach(async () => {
  server = await startFakeServer();
});

async function openDetail(params, options) {
  app = await renderApp({ server, ...options });
  await app.navigate(ROUTES.accountDetail, params);
}

function openAccount(fields, options) {
  return openDetail({ accountId: server.createAccount(fields).id }, options);
}

describe('an account', () => {
  test('every field is shown in words', async () => {
    await openAccount({
      accountType: 'current',
      businessType: 'Partnership',
      customer: { email: 'meera@example.com' },
      products: ['debit_card', 'fixed_deposit'],
      preferredProduct: 'fixed_deposit',
      nominee: { name: 'Arjun Joshi', relation: 'Son', dob: '02/06/2021', guardianName: 'Lata' },
      notes: 'Prefers calls after 5 pm.',
    });

    for (const text of [
      'Current · Kothrud',
      '90000 12345',
      'meera@example.com',
      '14 Aug 1990',
      '234123412346',
      '12 Hill Road, Pune',
      'Debit card',
      'Fixed deposit · Preferred',
      'Arjun Joshi',
      'Son',
      '2 Jun 2021',
      'Lata',
      'Teacher',
      '₹25k–50k',
      '₹5,000',
      'Joshi Traders',
      'Partnership',
      'Prefers calls after 5 pm.',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('an active account shows its kit number and KYC reference', async () => {
    await openAccount({ status: 'active' });

    expect(await screen.findByText(server.store.instakits[0].kitNumber)).toBeOnTheScreen();
    expect(screen.getByText('KYC-482913')).toBeOnTheScreen();
  });

  test('the ID number is masked once KYC is verified', async () => {
    await openAccount({ status: 'kyc_verified' });

    expect(await screen.findByText('•••••• 2346')).toBeOnTheScreen();
  });

  test('a rejection shows its reason', async () => {
    await openAccount({ status: 'kyc_failed' });

    expect(await screen.findByText(KYC_REJECTION_REASON)).toBeOnTheScreen();
  });

  test('an expired KYC attempt shows its reason', async () => {
    await openAccount({ kycReason: 'The service gave no result.' });

    expect(await screen.findByText('The service gave no result.')).toBeOnTheScreen();
  });

  test.each([
    ['pending_kyc', 'Run KYC', 'Verify'],
    ['kyc_failed', 'Edit details and retry', 'Save details'],
    ['kyc_failed', 'Retry with a new photo', 'Take photo'],
    ['kyc_verified', 'Issue Instakit', 'Scan the barcode'],
  ])('in %s, "%s" opens its screen', async (status, action, expectedButton) => {
    await openAccount({ status });

    await pressButton(action);

    expect(await findButton(expectedButton)).toBeOnTheScreen();
  });

  test.each(['pending_verification', 'active'])('%s has no pinned action', async (status) => {
    await openAccount({ status });

    await findButton('Call');
    expect(screen.queryByRole('button', { name: NEXT_ACTION_PATTERN })).toBeNull();
  });

  test("Call opens the phone's dialler", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openAccount();

    await pressButton('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+919000012345');
  });

  test('View lead opens the converted lead', async () => {
    await openAccount({ leadId: server.createLead().id });

    await pressButton('View lead');

    expect(await findButton('View account')).toBeOnTheScreen();
  });

  test('View account on its lead goes back instead of adding a screen', async () => {
    await openAccount({ leadId: server.createLead().id });
    await pressButton('View lead');
    await pressButton('View account');

    await pressButton('Go back');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('Add follow-up saves a follow-up for the account', async () => {
    await openAccount();

    await pressButton('Add follow-up');
    await pressButton('Save follow-up');

    const targetId = server.store.accounts[0].id;
    await waitFor(() => expect(server.store.followUps).toMatchObject([{ targetId }]));
  });

  test("a colleague's account names its owner and has no write action", async () => {
    const supervisor = server.createAgent({ role: 'supervisor', name: 'Ravi Menon' });
    await openAccount({ status: 'kyc_failed' }, { agent: supervisor });

    expect(await screen.findByText(/This is Asha Nair's customer/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /retry|follow-up/i })).toBeNull();
  });
});

describe('a draft', () => {
  test.each(['draftId', 'accountId'])('it opens by %s', async (parameterName) => {
    await openDetail({ [parameterName]: server.createDraft({ currentStep: 2 }).id });

    expect(await screen.findByText('Step 2 of 5 · Lead Details')).toBeOnTheScreen();
    expect(await findButton('Continue draft')).toBeOnTheScreen();
  });

  test("a colleague's draft opens by accountId", async () => {
    const supervisor = server.createAgent({ role: 'supervisor' });
    await openDetail({ accountId: server.createDraft().id }, { agent: supervisor });

    expect(await screen.findByText('Step 5 of 5 · Review')).toBeOnTheScreen();
  });

  test('it becomes the account when another phone submits it', async () => {
    const { id } = server.createDraft();
    await openDetail({ draftId: id });
    await findButton('Continue draft');

    server.store.remove('drafts', id);
    server.createAccount({ id, version: 2 });

    expect(await findButton('Run KYC')).toBeOnTheScreen();
  });

  test('a confirmed discard deletes it and goes back', async () => {
    await openDetail({ draftId: server.createDraft().id });

    await pressButton('Discard draft');
    await findButton('Keep draft');
    await app.user.press(screen.getAllByRole('button', { name: 'Discard draft' }).pop());

    await waitFor(() => expect(server.store.drafts).toEqual([]));
    expect(await screen.findByRole('tab', { name: 'Accounts' })).toBeOnTheScreen();
  });
});

describe('after Submit', () => {
  async function openReview() {
    await openDetail({ accountId: server.createDraft().id });
    await app.waitForSnapshot();
    await pressButton('Continue draft');
  }

  test('the submission is confirmed', async () => {
    await openReview();

    await pressButton('Submit');

    expect(await screen.findByText('Application submitted')).toBeOnTheScreen();
  });

  test("the draft's detail screen is not left behind the account's", async () => {
    await openReview();
    await pressButton('Submit');
    await findButton('Run KYC');

    await pressButton('Go back');

    expect(await screen.findByRole('tab', { name: 'Accounts' })).toBeOnTheScreen();
  });

  test('a submission that is only on the phone is not confirmed until it is sent', async () => {
    await openReview();
    await app.setOnline(false);

    await pressButton('Save on this phone');
    expect(await screen.findByText(/The bank does not have this application/)).toBeOnTheScreen();
    expect(screen.queryByText('Application submitted')).toBeNull();

    await app.setOnline(true);
    expect(await screen.findByText('Application submitted')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an unknown id is reported as not found', async () => {
    await openDetail({ accountId: randomUUID() });

    expect(await screen.findByText("Couldn't find this account")).toBeOnTheScreen();
  });

  test('a failed load is not reported as not found', async () => {
    server.failRequests('GET /offline-snapshot');
    server.failRequests('GET /accounts/{id}');
    await openAccount();

    expect(await screen.findByText("Couldn't load this account")).toBeOnTheScreen();
  });

  test('a stored account opens offline', async () => {
    const { id } = server.createAccount();
    app = await renderApp({ server });
    await app.waitForSnapshot();
    await app.setOnline(false);

    await app.navigate(ROUTES.accountDetail, { accountId: id });

    expect(await findButton('Run KYC')).toBeOnTheScreen();
  });
});
