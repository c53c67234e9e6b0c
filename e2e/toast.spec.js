import { expect, test } from './support/index.js';

test.beforeEach(async ({ openApp, page }) => {
  const phone = await openApp();
  await phone.setOnline(false);
  await page.getByRole('tab', { name: 'Leads' }).click();
  await page.getByRole('button', { name: 'Add lead' }).click();
  await page.getByLabel('Full name').fill('Ananya Rao');
  await page.getByLabel('Mobile', { exact: true }).fill('9845014821');
  await page.getByRole('button', { name: 'Save on this phone' }).click();
});

function getToast(page) {
  return page.getByRole('alert').filter({ hasText: 'Saved on this phone' });
}

async function measureToastGap(page) {
  const backButton = await page.getByRole('button', { name: 'Go back' }).boundingBox();
  const toast = await getToast(page).boundingBox();
  return toast.y - (backButton.y + backButton.height);
}

test("a toast settles below the header's back button", async ({ page }) => {
  await expect.poll(() => measureToastGap(page)).toBeGreaterThan(0);
});

test('a tap on a toast reaches the control under it', async ({ page }) => {
  await expect.poll(() => measureToastGap(page)).toBeGreaterThan(0);
  const button = await page.getByRole('button', { name: 'Edit', exact: true }).boundingBox();
  const toast = await getToast(page).boundingBox();

  await page.mouse.click(button.x + button.width / 2, toast.y + toast.height / 2);

  await expect(page.getByRole('heading', { name: 'Edit lead' })).toBeVisible();
});
