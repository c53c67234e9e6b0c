import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';

test("Convert opens step 1, and step 2 has the lead's name and mobile", async ({
  agent,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getInput, getProgress, getRadio, openLead } = createSteps(page);
  const lead = await factories.createLead(agent, { fullName: 'Kavya Nair', mobile: '9845014821' });
  await openApp();
  await openLead(lead);

  await getButton('Convert to account').click();

  await expect(getProgress(1)).toBeVisible();
  await getRadio('Savings').click();
  await getButton('Next').click();
  await expect(getInput('Full name')).toHaveValue('Kavya Nair');
  await expect(getInput('Mobile')).toHaveValue('98450 14821');
});

test('a Current account cannot pass step 4 without a business name', async ({
  agent,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getInput, getProgress, getText, openDrafts } = createSteps(page);
  await factories.createDraft(agent, { accountType: 'current', businessName: '', currentStep: 4 });
  await openApp();
  await openDrafts();
  await getButton('Continue: Ananya Rao').click();

  await getButton('Next').click();

  await expect(getText('Enter the business name for a Current account.')).toBeInViewport();
  await expect(getInput('Business name')).toBeFocused();
  await expect(getProgress(4)).toBeVisible();
});

test('after the app is closed at step 3, Continue resumes there with the data', async ({
  openApp,
  page,
}) => {
  const { getButton, getInput, getProgress, getRadio, getText, openDrafts, openTab } =
    createSteps(page);
  const debitCard = page.getByRole('checkbox', { name: 'Debit card' });
  const phone = await openApp();
  await openTab('Accounts');
  await getButton('Open account').last().click();
  await getRadio('Savings').click();
  await getButton('Next').click();
  await getInput('Full name').fill("Anil D'Souza");
  await getInput('Date of birth').pressSequentially('14031994');
  await getInput('Mobile').fill('+91 90000-12345');
  await getInput('Address').fill('4 Lake View, Pune');
  await getRadio('Tax ID').click();
  await getInput('ID number').fill('ABCPV1234D');
  await getButton('Next').click();
  await debitCard.click();
  await expect(getText('Saved')).toBeVisible();

  await phone.restart();
  await openDrafts();
  await getButton("Continue: Anil D'Souza").click();

  await expect(getProgress(3)).toBeVisible();
  await expect(debitCard).toBeChecked();
  await getButton('Back').click();
  await expect(getInput('Date of birth')).toHaveValue('14/03/1994');
  await expect(getInput('Mobile')).toHaveValue('90000 12345');
  await expect(getInput('ID number')).toHaveValue('ABCPV1234D');
});

test('Submit creates a pending KYC account and converts its lead', async ({
  agent,
  api,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getText, openLead } = createSteps(page);
  const lead = await factories.createLead(agent);
  const draft = await factories.createDraft(agent, { leadId: lead.id });
  await openApp();
  await openLead(lead);
  await getButton('Convert to account').click();

  await getButton('Submit').click();

  await expect(getText('Application submitted')).toBeVisible();
  await expect(getText('Pending KYC')).toBeVisible();
  const { body: account } = await api.get(`/accounts/${draft.id}`);
  expect(account).toMatchObject({ status: 'pending_kyc', leadId: lead.id });
  const { body: convertedLead } = await api.get(`/leads/${lead.id}`);
  expect(convertedLead).toMatchObject({ status: 'converted', convertedAccountId: draft.id });
});

test('converting twice, leaving and converting again makes one draft', async ({
  agent,
  api,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getRadio, openLead } = createSteps(page);
  const lead = await factories.createLead(agent);
  await openApp();
  await openLead(lead);
  await getButton('Convert to account').dblclick();
  await getRadio('Savings').click();
  await getButton('Close').click();

  await getButton('Convert to account').click();
  await getButton('Next').click();

  await expect
    .poll(async () => (await api.get('/drafts')).body.items)
    .toMatchObject([{ leadId: lead.id, accountType: 'savings', currentStep: 2 }]);
});

test("after Submit, back skips the submitted draft's screen", async ({
  agent,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getRow, getText, openDrafts } = createSteps(page);
  await factories.createDraft(agent);
  await openApp();
  await openDrafts();
  await getRow('Ananya Rao').click();
  await getButton('Continue draft').click();
  await getButton('Submit').click();
  await expect(getText('Application submitted')).toBeVisible();

  await getButton('Go back').click();

  await expect(page.getByRole('heading', { name: 'Accounts', exact: true })).toBeVisible();
});
