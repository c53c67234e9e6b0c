import { createEmptyLeadValues, validateLead } from '@swagat/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Profiler } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import {
  Button,
  FormChipGroup,
  FormEmailField,
  FormMobileField,
  FormNameField,
  FormSelect,
  Screen,
  ScreenBody,
  useValidatedForm,
} from '../../components';
import { createOptions, LEAD_SOURCE_LABELS, PRIORITY_LABELS } from '../../constants/labels';

jest.mock('expo-haptics');

const VALID_VALUES = { fullName: 'Kavya', mobile: '9000012345' };

function LeadForm({ values, onSubmit = () => {}, onNameRender = () => {} }) {
  const form = useValidatedForm({
    defaultValues: { ...createEmptyLeadValues(), ...values },
    validate: validateLead,
  });

  return (
    <ScreenBody>
      <Profiler id="name" onRender={onNameRender}>
        <FormNameField form={form} name="fullName" label="Full name" />
      </Profiler>
      <FormChipGroup
        form={form}
        name="priority"
        label="Priority"
        options={createOptions(PRIORITY_LABELS)}
      />
      <FormMobileField form={form} name="mobile" />
      <FormEmailField form={form} name="email" />
      <FormSelect
        form={form}
        name="source"
        label="Source"
        options={createOptions(LEAD_SOURCE_LABELS)}
      />
      <Button
        title="Save"
        onPress={form.handleSubmit((cleanValues) => onSubmit(cleanValues, form))}
      />
    </ScreenBody>
  );
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function blurField(label) {
  return act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

function getFocusedLabels() {
  return TextInput.prototype.focus.mock.contexts.map((input) => input.props['aria-label']);
}

beforeEach(() => jest.clearAllMocks());

test('shows no error while a field is first typed', async () => {
  render(<LeadForm />);
  await typeText('Mobile', '98450');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('validates only the field that lost the focus', async () => {
  render(<LeadForm />);
  await typeText('Mobile', '984501482');
  await blurField('Mobile');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 10 digits. This has 9.');
});

test('clears an error as soon as the value is fixed', async () => {
  render(<LeadForm />);
  await blurField('Mobile');
  await typeText('Mobile', '9845014821');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a keystroke does not render another field', async () => {
  const onNameRender = jest.fn();
  render(<LeadForm onNameRender={onNameRender} />);
  await blurField('Mobile');
  onNameRender.mockClear();
  await typeText('Mobile', '9');
  await typeText('Mobile', '98');
  expect(onNameRender).not.toHaveBeenCalled();
});

test('submits the cleaned values', async () => {
  const onSubmit = jest.fn();
  render(<LeadForm values={{ fullName: ' Kavya ' }} onSubmit={onSubmit} />);
  await typeText('Mobile', '+91 90000-12345');
  await pressSave();
  expect(onSubmit.mock.calls[0][0]).toMatchObject(VALID_VALUES);
});

test('submits the option chosen in a select', async () => {
  const onSubmit = jest.fn();
  render(<LeadForm values={VALID_VALUES} onSubmit={onSubmit} />, { wrapper: Screen });
  fireEvent.press(screen.getByRole('button', { name: 'Source: Walk-in' }));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Referral' })));
  await pressSave();
  expect(onSubmit.mock.calls[0][0].source).toBe('referral');
});

describe('a failed submit', () => {
  test('does not call onValid', async () => {
    const onSubmit = jest.fn();
    render(<LeadForm onSubmit={onSubmit} />);
    await pressSave();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('focuses the first invalid field', async () => {
    render(<LeadForm values={{ fullName: 'Kavya', email: 'kavya' }} />);
    await pressSave();
    expect(getFocusedLabels()).toEqual(['Mobile']);
  });

  test('scrolls to an invalid chip group', async () => {
    View.prototype.measureLayout.mockImplementationOnce((_ancestor, callback) => callback(0, 500));
    render(<LeadForm values={{ ...VALID_VALUES, priority: '' }} />);
    await pressSave();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 476, animated: true });
  });

  test('gives haptic feedback', async () => {
    render(<LeadForm />);
    await pressSave();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
  });
});

test("shows the server's field errors", async () => {
  const onSubmit = (_values, form) => form.showFieldErrors({ email: 'email_invalid' });
  render(<LeadForm values={VALID_VALUES} onSubmit={onSubmit} />);
  await pressSave();
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
});

test('the return key moves to the next text field', () => {
  render(<LeadForm />);
  fireEvent(screen.getByLabelText('Full name'), 'submitEditing');
  expect(getFocusedLabels()).toEqual(['Mobile']);
});

test('the last text field has a done key', () => {
  render(<LeadForm />);
  expect(screen.getByLabelText('E-mail')).toHaveProp('returnKeyType', 'done');
});
