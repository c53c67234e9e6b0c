import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, startFakeServer } from '../../support';

const LAST_YEAR = '2020-06-01T06:00:00.000Z';

let server;
beforeEach(async () => {
  server = await startFakeServer();
});

test('shows a skeleton while the figures load', async () => {
  server.holdRequests('GET /dashboard');

  await renderApp({ server });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the figures after a failure', async () => {
  const stopFailing = server.failRequests('GET /dashboard');
  const app = await renderApp({ server });
  await screen.findByText("Couldn't load your numbers");

  stopFailing();
  await app.user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Accounts created: 0' })).toBeOnTheScreen();
});

test('an agent with only older records is not asked for a first lead', async () => {
  server.createLead({ createdAt: LAST_YEAR });

  await renderApp({ server });

  await screen.findByText('No leads added this month');
  expect(screen.queryByText('Add your first lead')).toBeNull();
});

test('shows the conversion rate with both of its counts', async () => {
  server.createAccount({ leadId: server.createLead().id });
  server.createLead();

  await renderApp({ server });

  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByText('1 converted · 2 leads added')).toBeOnTheScreen();
});

test('each bar has a text equivalent', async () => {
  server.createAccount({ status: 'active', products: ['fixed_deposit'] });

  await renderApp({ server });

  expect(await screen.findByLabelText('Savings: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fixed deposit: 1')).toBeOnTheScreen();
});

test('the period selector requests that period', async () => {
  const app = await renderApp({ server });

  await app.user.press(screen.getByRole('tab', { name: 'This week' }));

  expect(await screen.findByText('No leads added this week')).toBeOnTheScreen();
});

test('a tile opens only the records that it counted', async () => {
  server.createAccount({ status: 'active', customer: { fullName: 'Counted Customer' } });
  server.createAccount({ customer: { fullName: 'Inactive Customer' } });
  const app = await renderApp({ server });

  await app.user.press(await screen.findByRole('button', { name: 'Products sold: 1' }));

  expect(await screen.findByText('Counted Customer')).toBeOnTheScreen();
  expect(screen.queryByText('Inactive Customer')).toBeNull();
});

test('a change on another phone updates the figures', async () => {
  await renderApp({ server });
  await screen.findByRole('button', { name: 'Accounts created: 0' });

  server.createAccount();

  expect(await screen.findByRole('button', { name: 'Accounts created: 1' })).toBeOnTheScreen();
});

test('the last figures show after an offline restart, with their time', async () => {
  server.createAccount();
  const app = await renderApp({ server });
  await screen.findByRole('button', { name: 'Accounts created: 1' });
  await waitFor(() => expect([...app.device.storage.files.keys()].join()).toContain('queries'));

  await app.setOnline(false);
  await app.restart();

  expect(await screen.findByRole('button', { name: 'Accounts created: 1' })).toBeOnTheScreen();
  expect(screen.getByText(/^No connection\. Updated: /)).toBeOnTheScreen();
});

test('an agent has no scope toggle', async () => {
  await renderApp({ server });

  await screen.findByText('Add your first lead');
  expect(screen.queryByRole('tab', { name: 'Branch' })).toBeNull();
});

test("the Branch scope shows each agent's overdue count", async () => {
  server.createFollowUp({ dueAt: LAST_YEAR });
  const supervisor = server.createAgent({ name: 'Ravi Menon', role: 'supervisor' });
  const app = await renderApp({ server, agent: supervisor });

  await app.user.press(screen.getByRole('tab', { name: 'Branch' }));

  expect(await screen.findByRole('button', { name: 'Asha Nair' })).toHaveTextContent(/1 overdue/);
});
