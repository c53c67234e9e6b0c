import { expect, test } from './support.js';
import { getRelativeTime } from './values.js';

const openPending = (page) => page.getByRole('tab', { name: /Pending/ }).click();

async function createPendingWork(factories, agent) {
  const accounts = [
    ['Lata Kulkarni', 'kyc_failed', -2],
    ['Farhan Ali', 'pending_kyc', 0],
    ['Deepa Iyer', 'pending_verification', 0],
    ['मीरा जोशी', 'kyc_verified', 0],
  ];
  for (const [fullName, status, dayCount] of accounts) {
    const submittedAt = getRelativeTime(dayCount);
    await factories.createAccount(agent, { customer: { fullName }, status, submittedAt });
  }
  const followUps = [
    ['Harpreet Gill', 'Call about rates', -1],
    ['Kavita Joshi', 'Visit the shop', 2],
    ['Venkata Satya Suryanarayana Subrahmanyam Chakravarthy', 'Collect the forms. '.repeat(9), 9],
  ];
  for (const [fullName, note, dayCount] of followUps) {
    const { id: leadId } = await factories.createLead(agent, { fullName });
    await factories.createFollowUp(agent, { leadId, note, dueAt: getRelativeTime(dayCount) });
  }
}

test('list and outcome', async ({ agent, factories, openApp, page, capture }) => {
  await createPendingWork(factories, agent);
  const phone = await openApp();
  await openPending(page);
  await expect(page.getByText('Lata Kulkarni')).toBeVisible();
  await capture('list', { isTall: true });
  await page.getByRole('button', { name: 'Done: Harpreet Gill' }).click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await capture('outcome-error');
  await page.getByRole('radio', { name: 'Spoke to them' }).click();
  await capture('outcome');
  await page.getByRole('checkbox', { name: 'Add another follow-up' }).click();
  await capture('outcome-next');
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Save on this phone' }).click();
  await expect(page.getByText(/1 change is safe/).last()).toBeVisible();
  await capture('list-offline');
});

test('supervisor', async ({ agent, factories, openApp, page, capture }) => {
  await createPendingWork(factories, agent);
  const fields = { name: 'Rohan Desai', role: 'supervisor', branchId: agent.branchId };
  await openApp({ agent: await factories.createAgent(fields) });
  await page.getByRole('tab', { name: 'Branch' }).click();
  await openPending(page);
  await expect(page.getByText('Lata Kulkarni')).toBeVisible();
  await capture('list-branch');
});

test('five-digit counts', async ({ agent, factories, openApp, page, capture }) => {
  await createPendingWork(factories, agent);
  await page.route('**/pending-items?*', async (route) => {
    const response = await route.fetch();
    const counts = { accounts: 12345, followUps: 67890, due: 23456 };
    await route.fulfill({ response, json: { ...(await response.json()), counts } });
  });
  await openApp();
  await openPending(page);
  await expect(page.getByText('23,456 due today or earlier')).toBeVisible();
  await capture('list-large-counts');
});

test('empty list', async ({ openApp, page, capture }) => {
  await openApp();
  await openPending(page);
  await expect(page.getByText('All caught up')).toBeVisible();
  await capture('empty');
});

test('loading list', async ({ openApp, page, capture, holdRequests }) => {
  await holdRequests('/offline-snapshot');
  await holdRequests('/pending-items');
  await openApp();
  await openPending(page);
  await capture('loading');
});

test('failed list', async ({ openApp, page, capture, failRequests }) => {
  await failRequests('/offline-snapshot');
  await failRequests('/pending-items');
  await openApp();
  await openPending(page);
  await expect(page.getByText("Couldn't load pending work")).toBeVisible();
  await capture('error');
});
