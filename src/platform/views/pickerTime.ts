import dayjs from 'dayjs';

/** Converts `HH:mm` to that local time today, because the native pickers take a Date. */
export function parsePickerTime(time: string): Date {
  return dayjs(`${dayjs().format('YYYY-MM-DD')}T${time}`).toDate();
}

export function formatPickerTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}
