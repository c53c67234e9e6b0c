import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { goOffline, pressButton, pressControl, renderApp, startFakeServer } from '../../support';
import { openLeadDetail } from './support';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

async function fillNewLead({ mobile = '9845014821' } = {}) {
  const app = await renderApp({ server });
  await app.navigate(ROUTES.leadForm);
  await app.user.paste(await screen.findByLabelText('Full name'), 'Ananya Rao');
  await app.user.paste(screen.getByLabelText('Mobile'), mobile);
  return app;
}

async function openEditForm(lead) {
  const app = await openLeadDetail(server, lead);
  await pressButton('Edit');
  return app;
}

test('a name and a mobile are saved with the defaults, and lead to Lead detail', async () => {
  await fillNewLead({ mobile: '+91 98450-14821' });

  await pressButton('Save lead');

  await screen.findByText('Status history');
  expect(server.store.leads).toMatchObject([
    { fullName: 'Ananya Rao', mobile: '9845014821', source: 'walk_in', priority: 'medium' },
  ]);
});

test('a 9-digit mobile shows a field error and sends nothing', async () => {
  await fillNewLead({ mobile: '984501482' });

  await pressButton('Save lead');

  expect(await screen.findByText('Enter all 10 digits. This has 9.')).toBeVisible();
  expect(server.getRequests('POST /leads')).toEqual([]);
});

test('an edit shows on Lead detail', async () => {
  await openEditForm(server.createLead());

  await pressControl('radio', 'High');
  await pressControl('radio', 'Referral');
  await pressButton('Save lead');

  expect(await screen.findByText('High priority · Referral')).toBeVisible();
});

test('a withdrawn product is offered only if the lead already has it', async () => {
  const lead = server.createLead({ productInterest: ['credit_card'] });
  server.store.update('products', 'credit_card', { accountTypes: [] });
  server.store.update('products', 'business_loan', { accountTypes: [] });

  await openEditForm(lead);

  expect(await screen.findByRole('checkbox', { name: 'Credit card (withdrawn)' })).toBeChecked();
  expect(screen.queryByRole('checkbox', { name: /Business loan/ })).toBeNull();
});

test('closing a changed form asks first', async () => {
  await fillNewLead();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save keeps the form and offers to save on the phone', async () => {
  server.failRequests('POST /leads');
  await fillNewLead();

  await pressButton('Save lead');

  expect(await screen.findByRole('button', { name: 'Save on this phone' })).toBeVisible();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ananya Rao');
});

test('a lead saved offline is sent after reconnecting', async () => {
  const app = await fillNewLead();
  await goOffline(app);
  await pressButton('Save on this phone');
  await screen.findByText('Not sent yet');

  await app.setOnline(true);

  await waitFor(() => expect(server.store.leads).toMatchObject([{ fullName: 'Ananya Rao' }]));
});

test("an edit does not overwrite another phone's change", async () => {
  const lead = server.createLead();
  await openEditForm(lead);
  await pressControl('radio', 'High');
  server.store.update('leads', lead.id, { priority: 'low' });

  await pressButton('Save lead');

  await screen.findByText('Not sent');
  expect(lead.priority).toBe('low');
});

describe('a duplicate mobile', () => {
  test("links to the agent's own lead", async () => {
    server.createLead({ fullName: 'Meera Joshi', mobile: '9000012345' });
    await fillNewLead({ mobile: '90000 12345' });

    await pressButton('Meera Joshi (lead)');

    expect(await screen.findByRole('heading', { name: 'Meera Joshi' })).toBeVisible();
  });

  test('does not name the customer of a colleague', async () => {
    server.createLead({ agent: server.createAgent(), fullName: 'Meera Joshi' });

    await fillNewLead({ mobile: '9000012345' });

    expect(await screen.findByText(/already in your branch/)).toBeVisible();
    expect(screen.queryByText(/Meera Joshi/)).toBeNull();
  });

  test('does not block the save', async () => {
    server.createLead({ mobile: '9000012345' });
    await fillNewLead({ mobile: '9000012345' });
    await screen.findByText(/You already have this number/);

    await pressButton('Save lead');

    await waitFor(() => expect(server.store.leads).toHaveLength(2));
  });

  test('is never the edited lead itself', async () => {
    server.createLead({ fullName: 'Anil Joshi', mobile: '9000012345' });

    await openEditForm(server.createLead({ fullName: 'Meera Joshi', mobile: '9000012345' }));

    const links = await screen.findAllByRole('button', { name: /\(lead\)/ });
    expect(links.map((link) => link.props.accessibilityLabel)).toEqual(['Anil Joshi (lead)']);
  });
});
