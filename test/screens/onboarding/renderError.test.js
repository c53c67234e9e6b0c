import { screen } from '@testing-library/react-native';

import * as formatting from '../../../formatting/dates';
import { enterText, getInput, openWizard, pressButton, renderDraft } from './support';

test('a render error shows a recovery screen and loses no draft', async () => {
  const { app, draft } = await renderDraft({ currentStep: 2 });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  enterText('Address', '7, Lake Road');
  const formatAge = jest.spyOn(formatting, 'formatAge').mockImplementation(() => {
    throw new Error('formatAge failed');
  });

  // Before the pause in typing that saves the address, the date field renders its age text.
  enterText('Date of birth', '01/01/1990');
  await screen.findByText(/^Swagat ran into a problem/);
  formatAge.mockRestore();
  await pressButton('Try again');
  await screen.findByRole('tab', { name: 'Dashboard' });
  await openWizard(app, { draftId: draft.id });

  expect(getInput('Address')).toHaveDisplayValue('7, Lake Road');
});
