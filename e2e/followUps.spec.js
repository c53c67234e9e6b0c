import { expect, test } from './support/index.js';

test('a follow-up added to a lead is cleared from Pending and keeps its outcome', async ({
  agent,
  factories,
  openApp,
  page,
}) => {
  await factories.createLead(agent, { fullName: 'Harpreet Gill' });
  await openApp();
  await page.getByRole('tab', { name: 'Leads' }).click();
  await page.getByTestId('lead-row').click();

  await page.getByRole('button', { name: 'Add follow-up' }).click();
  await page.getByRole('radio', { name: 'Next week' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Call about rates');
  await page.getByRole('button', { name: 'Save follow-up' }).click();
  await page.getByRole('button', { name: 'Go back' }).click();

  await page.getByRole('tab', { name: /Pending/ }).click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await page.getByRole('button', { name: 'Done: Harpreet Gill' }).click();
  await page.getByRole('textbox', { name: 'Outcome' }).fill('Will visit on Friday');
  await page.getByRole('button', { name: 'Mark done' }).click();

  await expect(page.getByText('All caught up')).toBeVisible();
  await page.getByRole('tab', { name: 'Leads' }).click();
  await page.getByTestId('lead-row').click();
  await expect(page.getByText('Will visit on Friday')).toBeVisible();
});
