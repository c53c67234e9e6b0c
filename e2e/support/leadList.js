/** Scrolls the Leads list, one screen at a time, until the lead named `fullName` is in view. */
export async function scrollToLead(page, fullName) {
  const list = page.getByTestId('lead-list');
  const row = page.getByTestId('lead-row').filter({ hasText: fullName });
  // A row at the edge of the list's window can be unmounted again, so it is found and centered in
  // one step.
  const centerRow = () =>
    row.evaluateAll(([element]) => {
      element?.scrollIntoView({ block: 'center' });
      return Boolean(element);
    });

  do {
    while (!(await centerRow())) {
      await list.evaluate((element) => element.scrollBy(0, element.clientHeight));
      await page.waitForTimeout(100);
    }
    await page.waitForTimeout(300);
  } while (!(await centerRow()));
  return row;
}
