import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlineTimePicker } from './InlineTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it.each([
  ['00:00', 0, 0],
  ['08:05', 8, 5],
  ['23:59', 23, 59],
])('shows %s as a local time', (time, expectedHour, expectedMinute) => {
  render(<InlineTimePicker time={time} locale="en" onChange={jest.fn()} onCancel={jest.fn()} />);

  const { value } = screen.root.props;
  expect([value.getHours(), value.getMinutes()]).toEqual([expectedHour, expectedMinute]);
});

it('shows time wheels in the given locale', () => {
  render(<InlineTimePicker time="20:00" locale="ja" onChange={jest.fn()} onCancel={jest.fn()} />);

  expect(screen.root.props).toMatchObject({ mode: 'time', display: 'spinner', locale: 'ja' });
});

it('reports a change as HH:mm', () => {
  const onChange = jest.fn();
  render(<InlineTimePicker time="20:00" locale="en" onChange={onChange} onCancel={jest.fn()} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2027, 0, 1, 7, 5));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
