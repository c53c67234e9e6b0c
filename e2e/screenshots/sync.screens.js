import { createSteps } from '../support/steps.js';
import { expect, test } from './support.js';

test('unsent changes, refusals and a conflict', async ({
  agent,
  api,
  capture,
  factories,
  openApp,
  page,
}) => {
  const { getButton, getText, openTab } = createSteps(page);
  const saveOnPhone = () => getButton('Save on this phone').click();
  const openLead = (name) => page.getByTestId('lead-row').filter({ hasText: name }).click();
  const editedLead = await factories.createLead(agent, {
    fullName: 'Harpreet Gill',
    mobile: '9845016104',
  });
  const lostLead = await factories.createLead(agent, { fullName: 'मीरा जोशी' });
  await factories.createDraft(agent, { leadId: lostLead.id, customer: { fullName: 'मीरा जोशी' } });
  const phone = await openApp();
  await phone.waitForSnapshot();
  await openTab('Leads');
  await phone.setOnline(false);

  await openLead('Harpreet Gill');
  await getButton('Edit').click();
  await page.getByRole('textbox', { name: 'Mobile' }).fill('9845099999');
  await page.getByRole('radio', { name: 'High' }).click();
  await saveOnPhone();
  await getButton('Change status').click();
  await page.getByRole('radio', { name: 'Interested' }).click();
  await saveOnPhone();
  await getButton('Go back').click();
  await openLead('मीरा जोशी');
  await getButton('Convert to account').click();
  await saveOnPhone();
  await phone.restart();
  await openTab('Profile');
  await getButton('Sign out').click();
  await capture('sign-out-warning');
  await getButton('Stay signed in').click();
  await page.getByRole('button', { name: /^Unsent changes/ }).click();
  await capture('queued');

  await api.patch(`/leads/${editedLead.id}`, { version: 1, notes: 'Prefers calls after 5 pm.' });
  await api.post(`/leads/${lostLead.id}/status-events`, { to: 'lost', note: 'Not reachable' });
  await phone.setOnline(true);
  await expect(getText('Needs attention')).toHaveCount(2);
  await capture('refused', { isTall: true });

  await getButton('Discard').first().click();
  await capture('discard');
  await getButton('Keep it').click();
  await getButton('Choose what to keep').click();
  await expect(getButton('Keep these details')).toBeVisible();
  await capture('conflict');

  await getButton('Close').click();
  await getButton('Go back').click();
  await openTab('Leads');
  await capture('refused-in-list');
  await openLead('Harpreet Gill');
  await capture('refused-in-detail');
});
