import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../device/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../device/dateTimePicker/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const CHOSEN_DAY = new Date('2027-03-05T04:30:00Z');
const CHOSEN_TIME = new Date('2027-03-05T10:00:00Z');

function createProps() {
  const value = new Date('2027-03-01T04:30:00Z');
  return { value, timeZone: 'Asia/Kolkata', onConfirm: jest.fn(), onCancel: jest.fn() };
}

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  let props;

  beforeEach(() => {
    jest.clearAllMocks();
    props = createProps();
    render(<AndroidDateTimePicker {...props} />);
  });

  test("opens the time dialog on the chosen day, in the bank's time zone", () => {
    getOpenDialog().onValueChange({}, CHOSEN_DAY);

    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: CHOSEN_DAY,
      timeZoneName: 'Asia/Kolkata',
    });
  });

  test('confirms only after the time dialog', () => {
    getOpenDialog().onValueChange({}, CHOSEN_DAY);
    getOpenDialog().onValueChange({}, CHOSEN_TIME);

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
  });

  test('cancels when the time dialog is dismissed', () => {
    getOpenDialog().onValueChange({}, CHOSEN_DAY);
    getOpenDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its parent renders again', () => {
    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the open dialog when it unmounts', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const pressDone = () => userEvent.press(screen.getByRole('button', { name: 'Done' }));

  test('confirms the last selection on Done', async () => {
    const props = createProps();
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, CHOSEN_DAY);
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, CHOSEN_TIME);
    await pressDone();

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
  });

  test('starts at the minimum date when the value is earlier', async () => {
    const props = createProps();
    render(<IosDateTimePicker {...props} minimumDate={CHOSEN_DAY} />);

    await pressDone();

    expect(props.onConfirm).toHaveBeenCalledWith(CHOSEN_DAY);
  });
});
