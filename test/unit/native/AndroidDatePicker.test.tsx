import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../../src/native/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2027-03-01',
  minimumDate: '2027-02-26',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

let dialogOptions;

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDatePicker {...props} />);
  [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
});

test("opens with dates in the device's time zone", () => {
  expect(dialogOptions).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 1),
    minimumDate: new Date(2027, 1, 26),
  });
});

test.each([0, 23])(
  'reports the local date of a selection at hour %i',
  (hour) => {
    dialogOptions.onValueChange({}, new Date(2027, 11, 31, hour));
    expect(props.onSelect.mock.calls).toEqual([['2027-12-31']]);
  }
);

test.each(['onDismiss', 'onError'])(
  'reports %s as a dismissal',
  (callbackName) => {
    dialogOptions[callbackName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  }
);

test('does not reset the dialog when a callback prop changes', () => {
  screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
