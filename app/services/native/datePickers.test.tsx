import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { dialogs } from './dialogs';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPS = {
  accessibilityLabel: 'End date',
  value: '2027-06-11',
  valueText: 'Jun 11, 2027',
  minimumDate: '2027-06-10',
  onChange: jest.fn(),
};

/** Each of these returns the options that the system picker received. */
function openIosPicker() {
  render(<IosDatePicker {...PROPS} />);
  return DateTimePicker.mock.lastCall[0];
}

function openAndroidPicker() {
  render(<AndroidDatePicker {...PROPS} />);
  fireEvent.press(screen.getByRole('button', { name: 'End date' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

afterEach(() => jest.clearAllMocks());

describe.each([
  ['IosDatePicker', openIosPicker],
  ['AndroidDatePicker', openAndroidPicker],
])('%s', (_, openPicker) => {
  test('passes each date as local noon', () => {
    expect(openPicker()).toMatchObject({
      value: new Date(2027, 5, 11, 12),
      minimumDate: new Date(2027, 5, 10, 12),
    });
  });

  test.each([0, 23])('reports the local day of an instant at hour %i', hour => {
    openPicker().onValueChange({}, new Date(2027, 5, 14, hour, 30));

    expect(PROPS.onChange).toHaveBeenCalledWith('2027-06-14');
  });

  test('omits the library’s onChange, which also fires on dismissal', () => {
    expect(openPicker()).not.toHaveProperty('onChange');
  });
});

test('replaces the iOS picker when the minimum date changes', () => {
  render(<IosDatePicker {...PROPS} />);
  const previousPicker = screen.UNSAFE_getByType(DateTimePicker);

  screen.rerender(
    <IosDatePicker {...PROPS} value="2027-06-02" minimumDate="2027-06-01" />,
  );

  expect(screen.UNSAFE_getByType(DateTimePicker)).not.toBe(previousPicker);
});

test('shows the date on Android without opening the dialog', () => {
  render(<AndroidDatePicker {...PROPS} />);

  expect(screen.getByText('Jun 11, 2027')).toBeOnTheScreen();
  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

test('tells the user when the Android dialog fails', () => {
  const showAlert = jest.spyOn(dialogs, 'showAlert').mockResolvedValue();

  openAndroidPicker().onError(new Error('E_NO_ACTIVITY'));

  expect(showAlert).toHaveBeenCalledWith({
    title: 'Couldn’t open the calendar, try again',
  });
});
