import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { renderApp, startFakeServer } from '../../support';
import {
  findAccountDetail,
  findStep,
  getInput,
  openWizard,
  pressButton,
  pressControl,
  renderDraft,
  renderWizard,
  waitForServerDraft,
} from './support';

const LEAD_FIELDS = {
  email: 'meera@example.com',
  notes: 'Prefers calls after 5 pm.',
  productInterest: ['debit_card', 'fixed_deposit'],
};

/** Returning to the foreground downloads the offline copy again. */
async function refreshSnapshot(app) {
  const readSnapshot = () =>
    [...app.device.storage.files].find(([name]) => name.includes('snapshot'));
  const previousSnapshot = readSnapshot();
  await app.setActive(false);
  await app.setActive(true);
  await waitFor(() => expect(readSnapshot()).not.toEqual(previousSnapshot));
}

test('a conversion says what it carried from the lead', async () => {
  const server = await startFakeServer();
  await renderWizard(server, { leadId: server.createLead(LEAD_FIELDS).id });

  expect(
    screen.getByText('Name, mobile, e-mail, notes and 2 products are filled in from the lead.'),
  ).toBeOnTheScreen();
});

test("a conversion's draft has the lead's values and id", async () => {
  const server = await startFakeServer();
  const lead = server.createLead(LEAD_FIELDS);
  await renderWizard(server, { leadId: lead.id });

  await pressControl('radio', 'Savings');
  await pressButton('Next');

  await waitForServerDraft(server, {
    leadId: lead.id,
    customer: { fullName: lead.fullName, mobile: lead.mobile, email: lead.email },
    products: lead.productInterest,
    notes: lead.notes,
  });
});

test('converting a lead again resumes its draft', async () => {
  const server = await startFakeServer();
  const leadId = server.createLead().id;
  const app = await renderWizard(server, { leadId });
  await pressControl('radio', 'Current');
  await pressButton('Close');
  await screen.findByText(/^Draft saved/);

  await openWizard(app, { leadId });
  await pressButton('Next');

  await waitForServerDraft(server, { leadId, accountType: 'current', currentStep: 2 });
});

test('converting a converted lead opens its account', async () => {
  const server = await startFakeServer();
  const leadId = server.createLead().id;
  server.createAccount({ leadId });
  const app = await renderApp({ server });

  await app.navigate(ROUTES.wizard, { leadId });

  expect(await findAccountDetail()).toBeOnTheScreen();
});

test('a draft that another phone submitted opens as its account', async () => {
  const server = await startFakeServer();
  const account = server.createAccount();
  const app = await renderApp({ server });

  await app.navigate(ROUTES.wizard, { draftId: account.id });

  expect(await findAccountDetail()).toBeOnTheScreen();
});

test('a draft resumes at its step, with half-typed values', async () => {
  await renderDraft({ currentStep: 2, customer: { dob: '14/0' } });

  await findStep('Lead Details');
  expect(getInput('Date of birth')).toHaveDisplayValue('14/0');
});

test("another phone's edit does not change the open form", async () => {
  const { app, server, draft } = await renderDraft({ currentStep: 4 });

  server.store.update('drafts', draft.id, { occupation: 'Pilot' });
  await refreshSnapshot(app);

  expect(getInput('Occupation')).toHaveDisplayValue('Teacher');
});

test('offline, a lead that was cached before its draft existed resumes the draft', async () => {
  const server = await startFakeServer();
  const leadId = server.createLead().id;
  const app = await renderApp({ server });
  await app.navigate(ROUTES.leadDetail, { leadId });
  await waitFor(() => expect(server.getRequests('GET /leads/{id}')).not.toEqual([]));
  await pressButton('Convert to account');
  await pressControl('radio', 'Current');
  await pressButton('Next');
  await waitForServerDraft(server, { currentStep: 2 });
  await refreshSnapshot(app);
  await app.setOnline(false);
  await pressButton('Close');

  await pressButton('Convert to account');

  expect(await findStep('Lead Details')).toBeOnTheScreen();
});

test('a deleted draft says that it is gone', async () => {
  const server = await startFakeServer();
  const draft = server.createDraft();
  server.store.remove('drafts', draft.id);
  const app = await renderApp({ server });

  await app.navigate(ROUTES.wizard, { draftId: draft.id });

  expect(await screen.findByText("Couldn't find this draft")).toBeOnTheScreen();
});

test("a supervisor cannot edit a colleague's draft", async () => {
  const server = await startFakeServer();
  const draft = server.createDraft();
  const app = await renderApp({ server, agent: server.createAgent({ role: 'supervisor' }) });

  await app.navigate(ROUTES.wizard, { draftId: draft.id });

  expect(await screen.findByText(/Only a customer's own agent/)).toBeOnTheScreen();
});

test('Retry opens the wizard after the products failed to load', async () => {
  const server = await startFakeServer();
  server.failRequests('GET /offline-snapshot');
  const stopFailing = server.failRequests('GET /products');
  const app = await renderApp({ server });
  await app.navigate(ROUTES.wizard);
  await screen.findByText("Couldn't load the products");

  stopFailing();
  await pressButton('Retry');

  expect(await findStep('Account Type')).toBeOnTheScreen();
});
