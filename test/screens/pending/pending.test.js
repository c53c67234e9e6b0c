import { screen, within } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { goOffline, pressButton, pressControl, renderApp, startFakeServer } from '../../support';

const PAST_TIME = '2020-03-05T05:00:00.000Z';
const FUTURE_TIME = '2090-03-05T05:00:00.000Z';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

async function openPending(options) {
  const app = await renderApp({ server, ...options });
  await app.navigate(ROUTES.tabs, { screen: ROUTES.pending });
  return app;
}

const getList = () => within(screen.getByTestId('pending-list'));

function createLeadFollowUp(fullName, dueAt) {
  return server.createFollowUp({ target: server.createLead({ fullName }), dueAt });
}

function createItemInEachSection() {
  createLeadFollowUp('Kavita', FUTURE_TIME);
  server.createAccount({ customer: { fullName: 'Farhan' } });
  createLeadFollowUp('Harpreet', PAST_TIME);
}

test('items are sorted by due time under Overdue, Today and Upcoming', async () => {
  createItemInEachSection();
  await openPending();

  const texts = await getList().findAllByText(/^(Overdue|Today|Upcoming|Kavita|Farhan|Harpreet)$/);

  expect(texts.map(({ children }) => children.join(''))).toEqual([
    'Overdue',
    'Harpreet',
    'Today',
    'Farhan',
    'Upcoming',
    'Kavita',
  ]);
});

test('the header counts what is overdue or due today', async () => {
  createItemInEachSection();
  await openPending();

  expect(await screen.findByText('2 due today or earlier')).toBeVisible();
});

test('a segment lists the items that it counts', async () => {
  createItemInEachSection();
  await openPending();

  await pressControl('tab', 'Accounts · 1');

  expect(await screen.findByTestId('pending-row')).toHaveTextContent(/Farhan/);
});

test('a verified account is "Ready for kit"', async () => {
  server.createAccount({ status: 'kyc_verified' });
  await openPending();

  expect(await screen.findByText(/^Ready for kit/)).toBeVisible();
});

test.each([
  ['pending_kyc', 'Run KYC', 'KYC'],
  ['kyc_failed', 'Fix', 'Edit details'],
  ['kyc_verified', 'Issue kit', 'Issue Instakit'],
])('an account in %s offers %s, which opens %s', async (status, action, screenTitle) => {
  server.createAccount({ status });
  await openPending();

  await pressButton(`${action}: Meera Joshi`);

  expect(await screen.findByRole('heading', { name: screenTitle })).toBeVisible();
});

test('Done removes the follow-up from the list', async () => {
  createLeadFollowUp('Harpreet', PAST_TIME);
  await openPending();

  await pressButton('Done: Harpreet');
  await pressControl('radio', 'Visited');
  await pressButton('Mark done');

  expect(await screen.findByText('All caught up')).toBeVisible();
});

test("a lead's follow-up opens the lead", async () => {
  server.createFollowUp();
  const app = await openPending();

  await app.user.press(await screen.findByTestId('pending-row'));

  expect(await screen.findByText('Status history')).toBeVisible();
});

test("a draft's follow-up opens the draft", async () => {
  server.createFollowUp({ target: server.createDraft() });
  const app = await openPending();

  await app.user.press(await screen.findByTestId('pending-row'));

  expect(await screen.findByRole('button', { name: 'Continue draft' })).toBeVisible();
});

test("a colleague's item names its owner and has no action", async () => {
  server.createAccount();
  const supervisor = server.createAgent({ name: 'Rohan Desai', role: 'supervisor' });
  await openPending({ agent: supervisor });

  await pressControl('tab', 'Branch');

  expect(await screen.findByTestId('pending-row')).toHaveTextContent(/Asha Nair/);
  expect(screen.queryByText('Run KYC')).toBeNull();
});

test('a skeleton shows while the list loads', async () => {
  server.holdRequests('*');
  await openPending();

  expect(await getList().findByLabelText('Loading')).toBeVisible();
});

test('a failed load does not look like an empty list', async () => {
  server.failRequests('GET /offline-snapshot');
  server.failRequests('GET /pending-items');
  await openPending();

  expect(await screen.findByText("Couldn't load pending work")).toBeVisible();
});

test('stored items stay listed offline', async () => {
  createLeadFollowUp('Harpreet', PAST_TIME);
  const app = await openPending();

  await goOffline(app);

  await getList().findByText(/^No connection/);
  expect(screen.getByText('Harpreet')).toBeVisible();
});

test('Issue kit after a late KYC result never shows the status in the offline copy', async () => {
  const account = server.createAccount({ status: 'pending_verification' });
  const app = await openPending();
  await app.waitForSnapshot();
  server.finishKyc(account.id, 'verified');
  const releaseRequests = server.holdRequests('GET /accounts/{id}');

  await pressButton(/^Issue kit/);

  await screen.findByRole('heading', { name: 'Issue Instakit' });
  expect(screen.queryByText(/^KYC is not verified yet/)).toBeNull();
  releaseRequests();
  expect(await screen.findByText('Your kits')).toBeOnTheScreen();
});
