import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogTimePicker } from './DialogTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openDialog() {
  const props = { time: '20:30', locale: 'en', onChange: jest.fn(), onCancel: jest.fn() };
  render(<DialogTimePicker {...props} />);
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  return { props, dialog };
}

beforeEach(() => jest.clearAllMocks());

it('opens on mount at the given time', () => {
  const { dialog } = openDialog();

  expect([dialog.mode, dialog.value.getHours(), dialog.value.getMinutes()]).toEqual(['time', 20, 30]);
});

it('reports the selection as HH:mm', () => {
  const { props, dialog } = openDialog();

  dialog.onValueChange({}, new Date(2027, 0, 1, 19, 5));

  expect(props.onChange).toHaveBeenCalledWith('19:05');
});

it.each(['onDismiss', 'onError'])('reports %s as a cancellation', (callbackName) => {
  const { props, dialog } = openDialog();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not open again when its props change', () => {
  const { props } = openDialog();

  screen.rerender(<DialogTimePicker {...props} time="07:00" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes on unmount', () => {
  openDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
