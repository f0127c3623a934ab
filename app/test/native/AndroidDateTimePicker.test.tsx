import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../src/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

it('opens the time dialog on the chosen date in datetime mode', () => {
  const chosenDate = new Date('2027-01-05T12:00Z');
  render(<AndroidDateTimePicker mode="datetime" value={new Date()} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosenDate);

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({ mode: 'time', value: chosenDate });
});
