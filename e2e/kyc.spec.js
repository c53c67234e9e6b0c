import { FAKE_REJECTION_REASON } from '../server/dev/fake-kyc-verifier.js';
import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';

async function fetchStatus(api, account) {
  return (await api.get(`/accounts/${account.id}`)).body.status;
}

test('KYC in airplane mode waits in Pending and is sent on reconnecting', async ({
  agent,
  api,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getRow, getText, openAccount, openTab } = createSteps(page);
  const account = await factories.createAccount(agent);
  const phone = await openApp();
  await openAccount('Ananya Rao');
  await getButton('Run KYC').click();

  await phone.setOnline(false);
  await getButton('Verify').click();
  await expect(getText('Pending verification')).toBeVisible();
  await getButton('Done').click();
  await getButton('Go back').click();
  await openTab('Pending');
  await expect(getRow('Ananya Rao')).toContainText('Pending verification');
  expect(await fetchStatus(api, account)).toBe('pending_kyc');

  await phone.setOnline(true);
  await expect(getRow('Ananya Rao')).toContainText('Ready for kit');
  expect(await fetchStatus(api, account)).toBe('kyc_verified');
});

test('a rejected KYC fails the account and shows the reason', async ({
  agent,
  api,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getText, openAccount } = createSteps(page);
  const customer = { idType: 'passport', idNumber: 'K1230000' };
  const account = await factories.createAccount(agent, { customer });
  await openApp();
  await openAccount('Ananya Rao');
  await getButton('Run KYC').click();

  await getButton('Verify').click();

  await expect(getText('KYC failed')).toBeVisible();
  await expect(getText(FAKE_REJECTION_REASON)).toBeVisible();
  expect(await fetchStatus(api, account)).toBe('kyc_failed');
});

test('corrected details pass KYC after a rejection', async ({
  agent,
  api,
  factories,
  openApp,
  page,
}) => {
  const { getButton, openAccount } = createSteps(page);
  const customer = { idType: 'passport', idNumber: 'K1230000' };
  const account = await factories.createAccount(agent, { status: 'kyc_failed', customer });
  await openApp();
  await openAccount('Ananya Rao');

  await getButton('Edit details and retry').click();
  await page.getByRole('textbox', { name: 'ID number' }).fill('K1234567');
  await getButton('Save details').click();
  await getButton('Verify').click();

  await expect(page.getByRole('heading', { name: 'Issue Instakit' })).toBeVisible();
  expect(await fetchStatus(api, account)).toBe('kyc_verified');
});
