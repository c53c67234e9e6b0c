import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';

async function openAppOffline(openApp) {
  const phone = await openApp();
  await phone.waitForSnapshot();
  await phone.setOnline(false);
  await phone.restart();
  return phone;
}

test('a lead that was never viewed can be found and opened offline', async ({
  agent,
  factories,
  openApp,
  page,
}) => {
  const { getText, openTab } = createSteps(page);
  await factories.createLead(agent, { fullName: 'मीरा जोशी', notes: 'Runs a tailoring shop' });
  await factories.createLead(agent, { fullName: 'Kavya' });
  await openAppOffline(openApp);

  await openTab('Leads');
  await page.getByPlaceholder('Search name or mobile').fill('जोशी');
  await expect(page.getByTestId('lead-row')).toHaveCount(1);
  await page.getByTestId('lead-row').click();

  await expect(getText('Runs a tailoring shop')).toBeVisible();
});

test('a whole onboarding done offline, across a restart, arrives in order', async ({
  api,
  openApp,
  page,
  server,
}) => {
  const { getButton, getRow, getText, openTab } = createSteps(page);
  const choose = (name) => page.getByRole('radio', { name }).click();
  const typeInto = (name, text) => page.getByRole('textbox', { name }).fill(text);
  const saveOnPhone = () => getButton('Save on this phone').click();
  const phone = await openAppOffline(openApp);

  await openTab('Leads');
  await getButton('Add lead').click();
  await typeInto('Full name', 'Kavya Nair');
  await typeInto('Mobile', '9000012345');
  await saveOnPhone();
  await getButton('Change status').click();
  await choose('Interested');
  await saveOnPhone();
  await getButton('Add follow-up').click();
  await choose('Next week');
  await saveOnPhone();
  await getButton('Convert to account').click();
  await choose('Savings');
  await getButton('Next').click();
  await typeInto('Date of birth', '14031994');
  await typeInto('Address', '12, 4th Cross, Jayanagar, Bengaluru');
  await choose('Tax ID');
  await typeInto('ID number', 'ABCPN1234K');
  await getButton('Next').click();
  await expect(getText('Product Interest')).toBeVisible();
  await expect(getText('Saved')).toBeVisible();

  await phone.restart();
  await openTab('Accounts');
  await openTab('Drafts');
  await expect(getText('Not sent yet')).toBeVisible();
  await getButton('Continue: Kavya Nair').click();
  await page.getByRole('checkbox', { name: 'Debit card' }).click();
  await getButton('Next').click();
  await choose('Salaried');
  await choose('₹25k–50k');
  await choose('₹5,000');
  await getButton('Next').click();
  await saveOnPhone();
  await getButton('Run KYC').click();
  await getButton('Take photo').click();
  await getButton('Capture').click();
  await getButton('Verify').click();
  await expect(getText('Pending verification')).toBeVisible();
  await phone.restart();
  await openTab('Pending');
  expect((await api.get('/leads')).body.items).toEqual([]);

  const kycRequest = page.waitForRequest(`${server.url}/accounts/*/kyc`);
  await phone.setOnline(true);

  await expect(getRow('Kavya Nair').first()).toContainText('Ready for kit');
  expect((await kycRequest).postDataJSON()).toHaveProperty('photoBase64');
  const { items: accounts } = (await api.get('/accounts')).body;
  expect(accounts).toMatchObject([{ status: 'kyc_verified', customer: { dob: '1994-03-14' } }]);
  const { body: lead } = await api.get(`/leads/${accounts[0].leadId}`);
  expect(lead.statusEvents.map(({ to }) => to)).toEqual(['converted', 'interested', 'new']);
  expect((await api.get('/follow-ups')).body.items).toMatchObject([{ targetId: lead.id }]);
});

test('the stored copy does not show customer names', async ({ agent, factories, openApp }) => {
  await factories.createLead(agent, { fullName: 'Kavya Menon' });
  const phone = await openApp();

  const storedText = await phone.waitForSnapshot();

  expect(storedText + Buffer.from(storedText, 'base64')).not.toContain('Kavya Menon');
});
