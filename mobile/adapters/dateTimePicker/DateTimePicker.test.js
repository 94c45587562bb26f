import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../locales/i18n';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  title: 'Starts',
  value: '2027-01-15T19:00',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('IosDateTimePicker', () => {
  const getWheel = () => screen.UNSAFE_getByType('NativeDateTimePicker');

  test('shows the wall-clock time in UTC', () => {
    render(<IosDateTimePicker {...props} />);

    expect(getWheel().props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2027-01-15T19:00Z'),
    });
  });

  test('confirms the selected wall-clock time', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(getWheel(), 'valueChange', {}, new Date('2027-03-14T02:30Z'));
    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-14T02:30');
  });

  test('confirms minimumValue when value is earlier', () => {
    render(<IosDateTimePicker {...props} minimumValue="2027-02-01T10:00" />);

    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-02-01T10:00');
  });
});

describe('AndroidDateTimePicker', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const selectDate = (isoTime) => getDialog().onValueChange({}, new Date(isoTime));

  beforeEach(() => {
    render(<AndroidDateTimePicker {...props} />);
  });

  test('opens the date dialog in UTC', () => {
    expect(getDialog()).toMatchObject({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date('2027-01-15T19:00Z'),
    });
  });

  test('opens the time dialog on the selected date', () => {
    selectDate('2027-03-14T19:00Z');

    expect(getDialog()).toMatchObject({ mode: 'time', value: new Date('2027-03-14T19:00Z') });
  });

  test('confirms once, after the time dialog', () => {
    selectDate('2027-03-14T19:00Z');
    selectDate('2027-03-14T02:30Z');

    expect(props.onConfirm.mock.calls).toEqual([['2027-03-14T02:30']]);
  });

  test('cancels when the time dialog is dismissed', () => {
    selectDate('2027-03-14T19:00Z');

    getDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a re-render', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
