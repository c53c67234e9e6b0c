import { fireEvent, screen } from '@testing-library/react-native';

import { startFakeServer } from '../../support';
import {
  enterText,
  findStep,
  getInput,
  pressButton,
  pressControl,
  renderDraft,
  renderWizard,
  waitForServerDraft,
} from './support';

const NOMINEE = { name: 'Vikram Joshi', relation: 'Spouse', dob: '02/08/1991' };

const getBirthDate = (age) => `01/01/${new Date().getFullYear() - age}`;

describe('Account Type', () => {
  test('Next asks for a type, because none is preselected', async () => {
    await renderWizard(await startFakeServer());

    await pressButton('Next');

    expect(await screen.findByText('Choose Savings or Current.')).toBeOnTheScreen();
  });

  test('each card names the products sold with its type', async () => {
    await renderWizard(await startFakeServer());

    expect(screen.getByRole('radio', { name: 'Current' })).toHaveTextContent(/Business loan/);
    expect(screen.getByRole('radio', { name: 'Savings' })).not.toHaveTextContent(/Business loan/);
  });
});

describe('Lead Details', () => {
  test('the birth date shows its age', async () => {
    await renderDraft({ currentStep: 2, customer: { dob: getBirthDate(30) } });

    expect(screen.getByText('30 years old')).toBeOnTheScreen();
  });

  test.each([
    ['Date of birth', getBirthDate(10), 'The customer must be at least 18 years old.'],
    ['Date of birth', '31/02/1990', 'This date does not exist. Check the day and month.'],
    ['Mobile', '900001234', 'Enter all 10 digits. This has 9.'],
  ])('%s "%s" blocks Next', async (label, text, expectedMessage) => {
    await renderDraft({ currentStep: 2 });

    enterText(label, text);
    await pressButton('Next');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await findStep('Lead Details')).toBeOnTheScreen();
  });

  test('a typo hint does not block Next', async () => {
    await renderDraft({ currentStep: 2, customer: { idNumber: '234123412347' } });
    expect(screen.getByText(/^Check for a typo/)).toBeOnTheScreen();

    await pressButton('Next');

    expect(await findStep('Product Interest')).toBeOnTheScreen();
  });

  test("the duplicate notice names other leads, not the draft's own", async () => {
    const server = await startFakeServer();
    server.createLead({ fullName: 'Anil Joshi' });
    const draft = server.createDraft({ leadId: server.createLead().id, currentStep: 2 });
    await renderWizard(server, { draftId: draft.id });

    expect(await screen.findByRole('button', { name: /Anil Joshi/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Meera Joshi/ })).toBeNull();
  });
});

describe('Product Interest', () => {
  test('Next needs a product that is sold with the type', async () => {
    await renderDraft({ currentStep: 3, products: ['business_loan'] });

    await pressButton('Next');

    expect(await screen.findByText('Choose at least one product.')).toBeOnTheScreen();
  });

  test('an excluded product is named in a notice, and not offered', async () => {
    await renderDraft({ currentStep: 3, products: ['business_loan'] });

    expect(screen.getByText(/^Business loan is not sold with a Savings account/)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Business loan' })).toBeNull();
  });

  test('an excluded product returns with its account type', async () => {
    await renderDraft({ currentStep: 3, products: ['business_loan'] });
    await pressControl('checkbox', 'Debit card');

    await pressButton('Back');
    await pressButton('Back');
    await pressControl('radio', 'Current');
    await pressButton('Next');
    await pressButton('Next');

    expect(await screen.findByRole('checkbox', { name: 'Business loan' })).toBeChecked();
  });

  test('a star marks the preferred product', async () => {
    const { server } = await renderDraft({ currentStep: 3 });

    await pressControl('switch', 'Preferred: Debit card');

    await waitForServerDraft(server, { preferredProduct: 'debit_card' });
  });

  test('removing the preferred product clears the preference', async () => {
    const { server } = await renderDraft({ currentStep: 3, preferredProduct: 'debit_card' });

    await pressControl('checkbox', 'Debit card');

    await waitForServerDraft(server, { products: [], preferredProduct: null });
  });

  test('a nominee with only a name blocks Next', async () => {
    await renderDraft({ currentStep: 3 });

    await pressButton('Add nominee');
    enterText("Nominee's name", 'Vikram Joshi');
    await pressButton('Next');

    expect(await screen.findByText('Choose how the nominee is related.')).toBeOnTheScreen();
    expect(screen.getByText("Enter the nominee's date of birth.")).toBeOnTheScreen();
  });

  test('the guardian field appears for a nominee under 18', async () => {
    await renderDraft({ currentStep: 3, nominee: NOMINEE });
    expect(screen.queryByLabelText("Guardian's name")).toBeNull();

    enterText('Date of birth', getBirthDate(9));

    expect(await screen.findByLabelText("Guardian's name")).toBeOnTheScreen();
  });

  test('Remove takes the nominee off the draft', async () => {
    const { server } = await renderDraft({ currentStep: 3, nominee: NOMINEE });

    await pressButton('Remove nominee');
    await pressButton('Next');

    await waitForServerDraft(server, { currentStep: 4, nominee: null });
  });

  test('Undo restores a removed nominee', async () => {
    await renderDraft({ currentStep: 3, nominee: NOMINEE });

    await pressButton('Remove nominee');
    await pressButton('Undo');

    expect(getInput("Nominee's name")).toHaveDisplayValue(NOMINEE.name);
  });
});

describe('Qualification', () => {
  test.each([
    ['Farmer', 'Occupation', 'Farmer'],
    ['₹10,000', 'Initial deposit', '10,000'],
  ])('the quick choice %s fills %s', async (choice, label, expectedText) => {
    await renderDraft({ currentStep: 4 });

    await pressControl('radio', choice);

    expect(getInput(label)).toHaveDisplayValue(expectedText);
  });

  test('a Savings account has no business fields', async () => {
    await renderDraft({ currentStep: 4 });

    expect(screen.queryByLabelText('Business name')).toBeNull();
  });

  test('an emptied field shows its error on blur', async () => {
    await renderDraft({ currentStep: 4 });

    enterText('Occupation', '');
    fireEvent(getInput('Occupation'), 'blur');

    expect(await screen.findByText('Enter the occupation.')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  test('every field is shown', async () => {
    await renderDraft({
      accountType: 'current',
      customer: { email: 'meera@example.com' },
      products: ['debit_card', 'credit_card', 'business_loan'],
      preferredProduct: 'business_loan',
      nominee: {
        name: 'Anu Joshi',
        relation: 'Daughter',
        dob: getBirthDate(9),
        guardianName: 'Ravi',
      },
      notes: 'Closed on Mondays',
      initialDeposit: '₹1,25,000.50',
      businessType: 'Partnership',
    });

    const expectedTexts = [
      ['Current', 'Meera Joshi', '14 Aug 1990', '90000 12345', 'meera@example.com'],
      ['National ID', '234123412346', '12 Hill Road, Pune', 'Debit card, Business loan'],
      ['Business loan', 'Anu Joshi', 'Daughter', /^1 Jan \d{4}$/, 'Ravi', 'Closed on Mondays'],
      ['Teacher', '₹25k–50k', '₹1,25,000.50', 'Joshi Traders', 'Partnership'],
    ].flat();
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('an Edit link returns straight to Review', async () => {
    await renderDraft();

    await pressButton('Edit Lead Details');
    enterText('Address', '4 Lake View, Pune');
    await pressButton('Return to Review');

    await findStep('Review');
    expect(screen.getByText('4 Lake View, Pune')).toBeOnTheScreen();
  });

  test('an edit passes through each step that it made invalid', async () => {
    await renderDraft({ products: ['credit_card'] });
    await pressButton('Edit Account Type');
    await pressControl('radio', 'Current');

    await pressButton('Return to Review');
    await screen.findByText('Choose at least one product.');
    await pressControl('checkbox', 'Debit card');
    await pressButton('Return to Review');
    await screen.findByText('Enter the business name for a Current account.');
    enterText('Business name', 'Joshi Traders');
    await pressButton('Return to Review');

    expect(await findStep('Review')).toBeOnTheScreen();
  });
});
