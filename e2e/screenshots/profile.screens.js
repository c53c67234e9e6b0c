import { expect, test } from './support.js';

test.beforeEach(async ({ factories, openApp, page }) => {
  await openApp({ agent: await factories.createAgent({ name: 'Meera Nair', role: 'supervisor' }) });
  await page.getByRole('tab', { name: 'Profile' }).click();
});

test('profile and sign-out', async ({ capture, page }) => {
  await capture('loaded');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out');
});

test('change password', async ({ capture, page }) => {
  await page.getByRole('button', { name: /Change password/ }).click();
  await capture('password');
  await page.getByLabel('New password', { exact: true }).fill('short');
  await page.getByRole('button', { name: 'Save password' }).click();
  await capture('password-errors');
});

test('data deletion', async ({ capture, page }) => {
  await page.getByRole('button', { name: /Request data deletion/ }).click();
  await expect(page.getByText('What happens')).toBeVisible();
  await capture('deletion');
  await page.getByRole('button', { name: 'Request data deletion', exact: true }).click();
  await capture('deletion-confirm');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await capture('deletion-requested');
});

test('no unsent changes', async ({ capture, page }) => {
  await page.getByRole('button', { name: /Unsent changes/ }).click();
  await capture('nothing-unsent');
});
