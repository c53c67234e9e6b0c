/** Returns locators and steps for the app in `page`. */
export function createSteps(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getRow = (customerName) =>
    page.getByRole('button', { name: new RegExp(`^${customerName}`) });
  const openTab = (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

  return {
    getButton,
    getRow,
    openTab,
    getInput: (name) => page.getByRole('textbox', { name, exact: true }),
    getRadio: (name) => page.getByRole('radio', { name, exact: true }),
    getProgress: (step) => page.getByRole('progressbar', { name: `Step ${step} of 5` }),
    /** Screens below the top one stay in the page, hidden. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),

    async openLead({ fullName }) {
      await openTab('Leads');
      await page.getByTestId('lead-row').filter({ hasText: fullName }).click();
    },

    async openDrafts() {
      await openTab('Accounts');
      await openTab('Drafts');
    },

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
