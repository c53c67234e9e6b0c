// The other tests rely on these properties of the preview's stand-ins.
import { expect, test } from './support/index.js';

test('the agent stays signed in after a restart without a connection', async ({
  openApp,
  page,
}) => {
  const phone = await openApp();

  await phone.setOnline(false);
  await phone.restart();

  await expect(page.getByRole('tablist').last()).toBeVisible();
});
