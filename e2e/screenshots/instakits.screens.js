import { createSteps } from '../support/steps.js';
import { test } from './support.js';

async function openIssueKit(page) {
  const { getButton, openAccount } = createSteps(page);
  await openAccount('Ananya Rao');
  await getButton('Issue Instakit').click();
}

test('issuing a kit', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton, enterKitNumber } = createSteps(page);
  await factories.createAccount(agent, { status: 'kyc_verified' });
  const phone = await openApp();
  await openIssueKit(page);
  await page.getByRole('radio').first().click();
  await capture('selected');

  await enterKitNumber('IK-0000-0000');
  await page.getByText('This is not one of your kits').waitFor();
  await capture('refused');

  await getButton('Scan the barcode').click();
  await capture('scanner');
  await phone.scanBarcode(agent.kits[0].kitNumber);
  await getButton('Confirm and issue').waitFor();
  await capture('confirm-sheet');

  await phone.setOnline(false);
  await getButton('Confirm and issue').click();
  await capture('confirm-sheet-offline');
  await getButton('Cancel').click();
  await capture('offline');

  await phone.setOnline(true);
  await enterKitNumber(agent.kits[0].kitNumber);
  await getButton('Confirm and issue').click();
  await page.getByRole('heading', { name: 'Account is active' }).waitFor();
  await capture('success');
});

test('no kits and a denied camera', async ({ factories, openApp, page, capture }) => {
  const agent = await factories.createAgent();
  await factories.createAccount(agent, { status: 'kyc_verified' });
  const phone = await openApp({ agent });
  await openIssueKit(page);
  await page.getByText('No kits left').waitFor();
  await capture('empty');

  await phone.denyCamera();
  await createSteps(page).getButton('Open settings').waitFor();
  await capture('camera-denied');
});

test('loading', async ({ agent, factories, openApp, page, capture, holdRequests }) => {
  await factories.createAccount(agent, { status: 'kyc_verified' });
  await holdRequests('/instakits');
  await openApp();
  await openIssueKit(page);
  await capture('loading');
});

test('a failed load', async ({ agent, factories, openApp, page, capture, failRequests }) => {
  await factories.createAccount(agent, { status: 'kyc_verified' });
  await failRequests('/instakits');
  await openApp();
  await openIssueKit(page);
  await page.getByText("Couldn't load your kits").waitFor();
  await capture('error');
});
