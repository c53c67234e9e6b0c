import { render, screen } from '@testing-library/react-native';

import { FieldRow, TextField } from '../../components';

function Fields({ dobError, mobileError }) {
  return (
    <FieldRow>
      <TextField label="Date of birth" error={dobError} />
      <TextField label="Mobile" error={mobileError} />
    </FieldRow>
  );
}

test('each error is shown once, in the order of the fields', () => {
  render(<Fields mobileError="Enter the mobile." />);

  screen.rerender(<Fields dobError="Enter the date." mobileError="Enter the mobile." />);

  const messages = screen.getAllByRole('alert').map((alert) => alert.props.children);
  expect(messages).toEqual(['Enter the date.', 'Enter the mobile.']);
});

test('a corrected error is removed', () => {
  render(<Fields dobError="Enter the date." />);

  screen.rerender(<Fields />);

  expect(screen.queryByRole('alert')).toBeNull();
});
