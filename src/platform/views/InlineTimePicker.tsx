import DateTimePicker from '@react-native-community/datetimepicker';
import type { TimePickerProps } from '../NativeViews';
import { formatPickerTime, parsePickerTime } from './pickerTime';

/** The iOS wheel picker. */
export function InlineTimePicker({ time, locale, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale={locale}
      value={parsePickerTime(time)}
      onValueChange={(_event, date) => onChange(formatPickerTime(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}
