import { expect, test } from './support.js';

test('sign-in and its outcomes', async ({ agent, capture, openApp, page }) => {
  const phone = await openApp({ agent: null });
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await signInButton.waitFor();
  await capture('sign-in');

  await signInButton.click();
  await capture('field-errors');

  await page.getByLabel('E-mail', { exact: true }).fill(agent.email);
  await page.getByLabel('Password', { exact: true }).fill('incorrect-password');
  await signInButton.click();
  await expect(page.getByText('Invalid credentials')).toBeVisible();
  await capture('invalid-credentials');

  await phone.setOnline(false);
  await signInButton.click();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('offline');
});

test('one-time password', async ({ capture, factories, openApp, page }) => {
  await openApp({ agent: await factories.createAgent({ mustChangePassword: true }) });
  await expect(page.getByText('Choose your password')).toBeVisible();
  await capture('one-time-password');
});
