import { screen, waitFor } from '@testing-library/react-native';

import { startFakeServer } from '../../support';
import {
  enterText,
  findAccountDetail,
  findStep,
  pressButton,
  pressSubmit,
  renderDraft,
  renderWizard,
  waitForServerDraft,
} from './support';

const SUBMIT_ROUTE = 'POST /drafts/{id}/submit';

const findSaveOnPhone = () => screen.findByRole('button', { name: 'Save on this phone' });

function waitForServerAccount(server, expectedFields) {
  return waitFor(() => expect(server.store.accounts).toMatchObject([expectedFields]));
}

async function renderConversion() {
  const server = await startFakeServer();
  const lead = server.createLead();
  const draft = server.createDraft({ leadId: lead.id });
  const app = await renderWizard(server, { draftId: draft.id });
  return { server, lead, draft, app };
}

test('Submit sends the latest edit and opens the account', async () => {
  const { server } = await renderDraft({ currentStep: 4 });
  enterText('Occupation', 'Tailor');
  await pressButton('Next');

  await pressSubmit();

  await findAccountDetail();
  expect(server.store.accounts).toMatchObject([{ status: 'pending_kyc', occupation: 'Tailor' }]);
});

test('a double tap on Next does not reach Submit', async () => {
  await renderDraft({ currentStep: 4 });

  await pressButton('Next');

  expect(screen.getByTestId('submit-buttons')).toHaveStyle({ pointerEvents: 'none' });
});

test('Submit on an incomplete draft leads to the missing field', async () => {
  await renderDraft({ customer: { address: '' } });

  await pressSubmit();

  await screen.findByLabelText('Address');
  expect(await screen.findByText('Enter the address.')).toBeOnTheScreen();
});

test("the server's field error leads to its step", async () => {
  const { server } = await renderDraft();
  const fieldErrors = { 'customer.dob': 'underage' };
  server.failRequests(SUBMIT_ROUTE, { code: 'validation_failed', fieldErrors });

  await pressSubmit();

  await screen.findByLabelText('Date of birth');
  expect(await screen.findByText('The customer must be at least 18 years old.')).toBeOnTheScreen();
});

test('a failed Submit shows a toast and stays on Review', async () => {
  const { server } = await renderDraft();
  server.failRequests(SUBMIT_ROUTE);

  await pressSubmit();

  expect(await screen.findByText(/^The server had a problem/)).toBeOnTheScreen();
  expect(await findStep('Review')).toBeOnTheScreen();
});

test('a retry after a lost response creates one account', async () => {
  const { server, lead } = await renderConversion();
  server.failRequests('GET /accounts/{id}');
  const stopDropping = server.dropResponses(SUBMIT_ROUTE);
  await pressSubmit();
  await findSaveOnPhone();

  stopDropping();
  await pressSubmit();

  await findAccountDetail();
  expect(server.store.accounts).toMatchObject([{ leadId: lead.id }]);
});

test('a Submit whose response was lost opens the account by itself', async () => {
  const { server } = await renderDraft();
  server.dropResponses(SUBMIT_ROUTE, { count: 1 });

  await pressSubmit();

  expect(await findAccountDetail()).toBeOnTheScreen();
});

test('Review names a chosen product that the submission leaves out', async () => {
  await renderDraft({ products: ['debit_card', 'business_loan'] });

  expect(screen.getByText(/^Business loan is not sold with a Savings account/)).toBeOnTheScreen();
});

test("a successful retry removes the failure's toast", async () => {
  const { server } = await renderDraft();
  server.failRequests(SUBMIT_ROUTE, { count: 1 });
  await pressSubmit();
  await screen.findByText(/^The server had a problem/);

  await pressSubmit();

  await findAccountDetail();
  expect(screen.queryByText(/^The server had a problem/)).toBeNull();
});

test('an edit after a failed Submit is saved, and nothing is submitted', async () => {
  const { server } = await renderDraft();
  server.failRequests(SUBMIT_ROUTE, { count: 1 });
  await pressSubmit();
  await findSaveOnPhone();

  await pressButton('Edit Qualification');
  enterText('Occupation', 'Tailor');

  await waitForServerDraft(server, { occupation: 'Tailor' });
  expect(server.store.accounts).toEqual([]);
});

test('Review cannot be left while Submit is under way', async () => {
  const { server } = await renderDraft();
  const releaseRequests = server.holdRequests(SUBMIT_ROUTE);
  await pressSubmit();
  await waitFor(() => expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1));

  await pressButton('Close');
  releaseRequests();

  expect(await findAccountDetail()).toBeOnTheScreen();
});

test('offline, "Save on this phone" opens the account and submits on reconnecting', async () => {
  const { server, app, lead } = await renderConversion();
  await app.setOnline(false);

  await pressSubmit('Save on this phone');
  await findAccountDetail();
  await app.setOnline(true);

  await waitForServerAccount(server, { leadId: lead.id });
});

test('an unreachable server offers "Save on this phone"', async () => {
  const { server } = await renderDraft();
  server.dropRequests('*');

  await pressSubmit();

  expect(await findSaveOnPhone()).toBeOnTheScreen();
});

test('a lead that was lost meanwhile can be reopened by Submit', async () => {
  const { server, lead } = await renderConversion();
  server.store.update('leads', lead.id, { status: 'lost' });
  await pressSubmit();

  await pressButton('Reopen the lead and submit');

  await findAccountDetail();
  await waitForServerAccount(server, { leadId: lead.id });
});

test('a draft that was deleted with its lead can be submitted without it', async () => {
  const { server, lead, draft } = await renderConversion();
  server.store.remove('drafts', draft.id);
  server.store.remove('leads', lead.id);
  await pressSubmit();

  await pressButton('Submit without the lead');

  await findAccountDetail();
  await waitForServerAccount(server, { leadId: null, customer: { fullName: lead.fullName } });
});

test('a product withdrawn since the last update is named instead of being dropped', async () => {
  const { server } = await renderDraft({ products: ['debit_card', 'credit_card'] });
  server.store.find('products', 'credit_card').accountTypes = [];

  await pressSubmit();

  await findStep('Product Interest');
  expect(await screen.findByText(/^Credit card .* left out/)).toBeOnTheScreen();
  expect(server.store.accounts).toEqual([]);
});
