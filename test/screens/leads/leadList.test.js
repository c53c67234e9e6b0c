import { screen, waitFor, within } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { goOffline, pressButton, pressControl, startFakeServer } from '../../support';
import { openLeads } from './support';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

async function expectRows(names) {
  await waitFor(() => {
    const rows = screen.queryAllByTestId('lead-row');
    expect(rows.length).toBe(names.length);
    names.forEach((name, index) => expect(within(rows[index]).getByText(name)).toBeVisible());
  });
}

test('a row shows the last 4 digits of the mobile, the priority and the status', async () => {
  server.createLead({ mobile: '9845014821', priority: 'high', status: 'interested' });
  await openLeads(server);

  expect(await screen.findByTestId('lead-row')).toHaveTextContent(/•\s4821HighInterested$/);
});

test('a row shows that its next follow-up is overdue', async () => {
  server.createFollowUp({ dueAt: '2020-03-05T05:00:00.000Z' });
  await openLeads(server);

  expect(await screen.findByText('Follow-up overdue · 5 Mar 2020')).toBeVisible();
});

test('the header counts all leads, not only the first page', async () => {
  Array.from({ length: 30 }, () => server.createLead());
  await openLeads(server);

  expect(await screen.findByText('30 leads')).toBeVisible();
});

test('search narrows the list by name', async () => {
  server.createLead({ fullName: 'मीरा जोशी' });
  server.createLead({ fullName: 'Kavya' });
  const app = await openLeads(server);

  await app.user.type(await screen.findByLabelText('Search name or mobile'), 'मीरा');

  await expectRows(['मीरा जोशी']);
});

test('the priority and status chips combine', async () => {
  server.createLead({ fullName: 'Both', priority: 'high', status: 'contacted' });
  server.createLead({ fullName: 'Priority only', priority: 'high' });
  server.createLead({ fullName: 'Status only', status: 'contacted' });
  await openLeads(server);

  await pressControl('radio', 'High');
  await pressControl('radio', 'Contacted');

  await expectRows(['Both']);
});

test('All clears both the priority and the status', async () => {
  server.createLead({ fullName: 'Kavya' });
  await openLeads(server);
  await pressControl('radio', 'High');
  await pressControl('radio', 'Lost');

  await pressControl('radio', 'All');

  await expectRows(['Kavya']);
});

test('Clear filters restores the list after no matches', async () => {
  server.createLead({ fullName: 'Kavya' });
  await openLeads(server);
  await pressControl('radio', 'Lost');

  await pressButton('Clear filters');

  await expectRows(['Kavya']);
});

describe('convertedIn', () => {
  const showConverted = (app) =>
    app.navigate(ROUTES.tabs, { screen: ROUTES.leads, params: { convertedIn: 'week' } });

  beforeEach(() => {
    server.createAccount({ leadId: server.createLead({ fullName: 'Anil', priority: 'low' }).id });
    server.createLead({ fullName: 'Kavya', priority: 'high' });
  });

  test('replaces every other filter', async () => {
    const app = await openLeads(server);
    await pressControl('radio', 'High');
    await app.user.type(screen.getByLabelText('Search name or mobile'), 'Kav', {
      submitEditing: true,
    });

    await showConverted(app);

    await expectRows(['Anil']);
  });

  test('is removed by its chip', async () => {
    const app = await openLeads(server);
    await showConverted(app);

    await pressButton('Remove filter: Converted this week');

    await expectRows(['Kavya', 'Anil']);
  });
});

test("the Branch scope names each lead's owner", async () => {
  server.createLead();
  const supervisor = server.createAgent({ name: 'Rohan Desai', role: 'supervisor' });
  await openLeads(server, { agent: supervisor });

  await pressControl('tab', 'Branch');

  expect(await screen.findByTestId('lead-row')).toHaveTextContent(/Asha Nair/);
});

test('an agent without leads sees "No leads yet"', async () => {
  await openLeads(server);

  expect(await screen.findByText('No leads yet')).toBeVisible();
});

test('a skeleton shows while the list loads', async () => {
  server.holdRequests('*');
  await openLeads(server);

  expect(await within(screen.getByTestId('lead-list')).findByLabelText('Loading')).toBeVisible();
});

test('Retry loads the list after a failure', async () => {
  server.createLead({ fullName: 'Kavya' });
  server.failRequests('GET /offline-snapshot');
  const stopFailing = server.failRequests('GET /leads');
  await openLeads(server);
  await screen.findByText("Couldn't load your leads");
  stopFailing();

  await pressButton('Retry');

  await expectRows(['Kavya']);
});

test('stored leads can be filtered offline', async () => {
  server.createLead({ fullName: 'Anil', priority: 'low' });
  server.createLead({ fullName: 'Kavya' });
  const app = await openLeads(server);
  await goOffline(app);

  await pressControl('radio', 'Low');

  await expectRows(['Anil']);
});
