import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DateTimePicker from '../../platform/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openNativePicker(props) {
  render(<DateTimePicker label="When" {...props} />);
  if (Platform.OS === 'ios') return NativePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a date opens as that day on the phone’s calendar', () => {
  expect(openNativePicker({ mode: 'date', value: '2027-01-01' }).value).toEqual(
    new Date(2027, 0, 1),
  );
});

test.each([
  ['date', '2027-01-01', '2026-12-15'],
  ['time', '12:00', '05:30'],
])('a picked %s is reported as wall-clock text', (mode, value, expected) => {
  const onChange = jest.fn();

  openNativePicker({ mode, value, onChange }).onValueChange({}, new Date(2026, 11, 15, 5, 30));

  expect(onChange).toHaveBeenCalledWith(expected);
});
