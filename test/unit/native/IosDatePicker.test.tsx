import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { i18n } from '../../../src/i18n';
import { IosDatePicker } from '../../../src/native/IosDatePicker';

// Renders the sheet's content without its modal and animation.
jest.mock(
  'react-native-actions-sheet',
  () =>
    ({ children }) =>
      children
);

const props = {
  title: 'Value date',
  value: '2027-03-01',
  minimumDate: '2027-02-26',
  locale: 'de',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function getPicker() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

function pressButton(labelKey) {
  fireEvent.press(screen.getByRole('button', { name: i18n.t(labelKey) }));
}

beforeEach(() => jest.clearAllMocks());

test("opens in the app's locale, with dates in the device's time zone", () => {
  render(<IosDatePicker {...props} />);
  expect(getPicker().props).toMatchObject({
    locale: 'de',
    value: new Date(2027, 2, 1),
    minimumDate: new Date(2027, 1, 26),
  });
});

test('Done reports the last selected date', () => {
  render(<IosDatePicker {...props} />);
  fireEvent(getPicker(), 'valueChange', {}, new Date(2027, 2, 10));
  fireEvent(getPicker(), 'valueChange', {}, new Date(2027, 2, 15));
  pressButton('common.done');
  expect(props.onSelect.mock.calls).toEqual([['2027-03-15']]);
});

test('a value before minimumDate is replaced by minimumDate', () => {
  render(<IosDatePicker {...props} value="2027-01-01" />);
  pressButton('common.done');
  expect(props.onSelect.mock.calls).toEqual([[props.minimumDate]]);
});

test('Close reports a dismissal', () => {
  render(<IosDatePicker {...props} />);
  pressButton('common.close');
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
