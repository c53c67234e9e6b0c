import { act } from '@testing-library/react-native';

import { TextField } from '../../../components/form/TextField';
import { WizardHeader } from '../../../screens/onboarding/WizardHeader';
import { enterText, renderDraft } from './support';

const NOMINEE = { name: 'Vikram Joshi', relation: 'Spouse', dob: '02/08/1991' };

jest.mock('../../../components/form/TextField', () => ({
  TextField: jest.fn(jest.requireActual('../../../components/form/TextField').TextField),
}));
jest.mock('../../../screens/onboarding/WizardHeader', () => ({
  WizardHeader: jest.fn(
    jest.requireActual('../../../screens/onboarding/WizardHeader').WizardHeader,
  ),
}));

test.each([
  [2, 'Full name'],
  [2, 'Mobile'],
  [3, "Nominee's name"],
  [3, 'Client notes'],
  [4, 'Occupation'],
])('at step %i, a keystroke in "%s" renders no other field', async (currentStep, label) => {
  const { app } = await renderDraft({ currentStep, nominee: NOMINEE });
  // Without a connection, no response can cause a render.
  await app.setOnline(false);
  jest.clearAllMocks();

  await act(async () => enterText(label, '9'));

  const renderedLabels = TextField.mock.calls.map(([props]) => props.label);
  expect(new Set(renderedLabels)).toEqual(new Set([label]));
  expect(WizardHeader).not.toHaveBeenCalled();
});
