import { createSteps } from '../support/steps.js';
import { test } from './support.js';

async function openKyc(page) {
  const { getButton, openAccount } = createSteps(page);
  await openAccount('Ananya Rao');
  await getButton('Run KYC').click();
}

test('a photo and a rejection', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton } = createSteps(page);
  await factories.createAccount(agent, { customer: { idType: 'passport', idNumber: 'K1230000' } });
  await openApp();
  await openKyc(page);
  await capture('start');

  await getButton('Take photo').click();
  await capture('camera');
  await getButton('Capture').click();
  await capture('photo');

  await getButton('Verify').click();
  await getButton('Edit details and retry').waitFor();
  await capture('rejected');
  await getButton('Retake').click();
  await getButton('Capture').click();
  await capture('rejected-new-photo');

  await getButton('Edit details and retry').click();
  await capture('edit-details');
  await page.getByRole('textbox', { name: 'ID number' }).fill('K1');
  await getButton('Save details').click();
  await capture('edit-details-error');
});

test('a denied camera', async ({ agent, factories, openApp, page, capture }) => {
  await factories.createAccount(agent);
  const phone = await openApp();
  await phone.denyCamera();
  await openKyc(page);
  await createSteps(page).getButton('Open settings').waitFor();
  await capture('camera-denied');
});

test('offline, then verified', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton } = createSteps(page);
  await factories.createAccount(agent);
  const phone = await openApp();
  await openKyc(page);
  await phone.setOnline(false);
  await getButton('Verify').click();
  await getButton('Done').waitFor();
  await capture('offline');

  await phone.setOnline(true);
  await getButton('Issue Instakit').waitFor();
  await capture('verified');
});

test('a slow verification', async ({ agent, factories, openApp, page, capture }) => {
  const { getButton } = createSteps(page);
  await factories.createAccount(agent, { customer: { idType: 'passport', idNumber: 'K1231111' } });
  await openApp();
  await openKyc(page);
  await getButton('Verify').click();
  await capture('verifying');

  await getButton('Done').waitFor();
  await capture('pending');
});
