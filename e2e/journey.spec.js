import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';

const MAX_TAP_COUNT = 20;

test(`a new lead becomes an active account within ${MAX_TAP_COUNT} taps`, async ({
  agent,
  api,
  openApp,
  page,
  server,
}) => {
  const { getButton, getText, openTab } = createSteps(page);
  const getRadio = (name) => page.getByRole('radio', { name });
  const typeInto = (name, text) => page.getByRole('textbox', { name }).fill(text);
  const [{ kitNumber }] = agent.kits;
  let tapCount = 0;

  async function tap(locator) {
    tapCount += 1;
    await locator.click();
  }

  await openApp();
  await openTab('Leads');
  await getButton('Add lead').click();
  await typeInto('Full name', 'Kavya Nair');
  await typeInto('Mobile', '9000012345');
  await getButton('Save lead').click();

  await tap(getButton('Convert to account'));
  await tap(getRadio('Savings'));
  await tap(getButton('Next'));

  await typeInto('Date of birth', '14031994');
  await typeInto('Address', '12, 4th Cross, Jayanagar, Bengaluru');
  await tap(getRadio('Tax ID'));
  await typeInto('ID number', 'ABCPN1234K');
  await tap(getButton('Next'));

  await tap(page.getByRole('checkbox', { name: 'Debit card' }));
  await tap(getButton('Next'));

  await tap(getRadio('Salaried'));
  await tap(getRadio('₹25k–50k'));
  await tap(getRadio('₹5,000'));
  await tap(getButton('Next'));
  await tap(getButton('Submit'));

  await tap(getButton('Run KYC'));
  await tap(getButton('Take photo'));
  await tap(getButton('Capture'));
  const kycRequest = page.waitForRequest(`${server.url}/accounts/*/kyc`);
  await tap(getButton('Verify'));
  expect((await kycRequest).postDataJSON()).toHaveProperty('photoBase64');

  await tap(getRadio(kitNumber));
  await tap(getButton(`Issue kit ${kitNumber}`));
  await tap(getButton('Confirm and issue'));

  await expect(getText('Active')).toBeVisible();
  await expect(getText(kitNumber)).toBeVisible();
  const [lead] = (await api.get('/leads')).body.items;
  expect(lead.status).toBe('converted');
  expect((await api.get('/accounts')).body.items).toMatchObject([
    { status: 'active', leadId: lead.id, kitNumber, customer: { fullName: 'Kavya Nair' } },
  ]);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
