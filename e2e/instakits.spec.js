import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';

test('a kit activates an account and cannot be issued again', async ({
  api,
  agent,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getText, openAccount, enterKitNumber } = createSteps(page);
  const [{ kitNumber }] = agent.kits;
  const account = await factories.createAccount(agent, { status: 'kyc_verified' });
  await factories.createAccount(agent, { status: 'kyc_verified', customer: { fullName: 'Kavya' } });
  await openApp();
  await openAccount('Ananya Rao');

  await getButton('Issue Instakit').click();
  await enterKitNumber(kitNumber);
  await getButton('Confirm and issue').click();

  await expect(getText('Active')).toBeVisible();
  await expect(getText(kitNumber)).toBeVisible();
  expect((await api.get(`/accounts/${account.id}`)).body.status).toBe('active');
  expect((await api.get('/instakits', { kitNumber })).body.items).toMatchObject([
    { status: 'issued', accountId: account.id },
  ]);

  await getButton('Go back').click();
  await openAccount('Kavya');
  await getButton('Issue Instakit').click();
  await enterKitNumber(kitNumber);

  await expect(getText('Kit already issued')).toBeVisible();
});
