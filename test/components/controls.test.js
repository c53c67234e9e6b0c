import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import {
  Button,
  ChipGroup,
  FilterChip,
  ListCard,
  Screen,
  SearchField,
  TextField,
} from '../../components';
import { SEARCH_DEBOUNCE_MS } from '../../components/SearchField';
import { createOptions, PRIORITY_LABELS } from '../../constants/labels';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);

describe('Button', () => {
  function renderPressedButton() {
    let resolvePress;
    const onPress = jest.fn(() => new Promise((resolve) => (resolvePress = resolve)));
    render(<Button title="Save" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button'));
    return { onPress, finishPress: () => act(async () => resolvePress()) };
  }

  test('is busy while onPress is pending', () => {
    renderPressedButton();
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  test('ignores a second press while onPress is pending', () => {
    const { onPress } = renderPressedButton();
    fireEvent.press(screen.getByRole('button'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a press again after onPress settles', async () => {
    const { onPress, finishPress } = renderPressedButton();
    await finishPress();
    fireEvent.press(screen.getByRole('button'));
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('ChipGroup', () => {
  test.each([
    ['selects a chip', { value: 'low' }, 'high'],
    ['keeps a selected chip', { value: 'high' }, 'high'],
    ['clears a selected chip when clearable', { value: 'high', isClearable: true }, null],
    ['adds to a multiple selection', { value: ['low'], isMultiple: true }, ['low', 'high']],
    ['removes from a multiple selection', { value: ['high', 'low'], isMultiple: true }, ['low']],
  ])('%s', (_title, props, expected) => {
    const onChange = jest.fn();
    render(
      <ChipGroup label="Priority" options={PRIORITY_OPTIONS} onChange={onChange} {...props} />,
    );
    fireEvent.press(screen.getByLabelText('High'));
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('marks the selected chip as checked', () => {
    render(<ChipGroup label="Priority" options={PRIORITY_OPTIONS} value="low" />);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Low');
  });
});

describe('FilterChip', () => {
  function PriorityFilter({ initialValue }) {
    const [value, setValue] = useState(initialValue);
    return (
      <FilterChip label="Priority" options={PRIORITY_OPTIONS} value={value} onChange={setValue} />
    );
  }

  test.each([
    [null, 'High', 'Priority: High'],
    ['high', 'All', 'Priority'],
  ])('from %p, choosing %s names the chip %p', (initialValue, optionLabel, expectedName) => {
    render(<PriorityFilter initialValue={initialValue} />, { wrapper: Screen });
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('radio', { name: optionLabel }));
    expect(screen.getByRole('button')).toHaveAccessibleName(expectedName);
  });
});

describe('SearchField', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('searches once after a burst of typing', () => {
    const onSearch = jest.fn();
    render(<SearchField value="" onSearch={onSearch} />);
    fireEvent.changeText(screen.getByRole('searchbox'), 'a');
    fireEvent.changeText(screen.getByRole('searchbox'), 'an');
    act(() => jest.advanceTimersByTime(SEARCH_DEBOUNCE_MS));
    expect(onSearch.mock.calls).toEqual([['an']]);
  });

  test('clears the search without the delay', () => {
    const onSearch = jest.fn();
    render(<SearchField value="an" onSearch={onSearch} />);
    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
    expect(onSearch).toHaveBeenCalledWith('');
  });

  test('empties when its value is reset', () => {
    render(<SearchField value="an" />);
    screen.rerender(<SearchField value="" />);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

test("a ListCard's action is outside its pressable area", () => {
  render(<ListCard title="Kavya" onPress={jest.fn()} action={<Button title="Done" />} />);
  expect(screen.getByRole('button', { name: 'Kavya' })).not.toContainElement(
    screen.getByRole('button', { name: 'Done' }),
  );
});

test('a password field reveals its text on request', () => {
  render(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
