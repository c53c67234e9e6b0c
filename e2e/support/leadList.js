/** Scrolls the Leads list, one screen at a time, until the lead named `fullName` is in view. */
export async function scrollToLead(page, fullName) {
  const list = page.getByTestId('lead-list');
  const row = page.getByTestId('lead-row').filter({ hasText: fullName });
  while ((await row.count()) === 0) {
    await list.evaluate((element) => element.scrollBy(0, element.clientHeight));
    await page.waitForTimeout(100);
  }
  await row.scrollIntoViewIfNeeded();
  return row;
}
