import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { TimePickerProps } from '../NativeViews';
import { formatPickerTime, parsePickerTime } from './pickerTime';

/**
 * The Android dialog, which takes its language and clock format from the system.
 * The library's component is not used because it resets the open dialog whenever a callback's identity changes.
 */
export function DialogTimePicker({ time, onChange, onCancel }: TimePickerProps) {
  const [initialTime] = useState(time);
  const handleChange = useEffectEvent(onChange);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerTime(initialTime),
      onValueChange: (_event, date) => handleChange(formatPickerTime(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialTime]);

  return null;
}
