/** Returns locators and steps for the account, KYC and Instakit screens in `page`. */
export function createAccountSteps(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getRow = (customerName) =>
    page.getByRole('button', { name: new RegExp(`^${customerName}`) });
  const openTab = (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

  return {
    getButton,
    getRow,
    openTab,
    /** Screens below the top one stay in the page, hidden. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),

    async openAccount(customerName) {
      await openTab('Accounts');
      await getRow(customerName).click();
    },

    async enterKitNumber(kitNumber) {
      await page.getByRole('textbox', { name: /enter the kit number/i }).fill(kitNumber);
      await page.getByRole('button', { name: /^Issue kit/ }).click();
    },
  };
}
