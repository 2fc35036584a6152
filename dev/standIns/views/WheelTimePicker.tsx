import { StyleSheet, View } from 'react-native';
import type { TimePickerProps } from '../../../src/platform/NativeViews';
import { useTheme } from '../../../src/hooks/useTheme';
import { ROW_HEIGHT, WHEEL_HEIGHT, WheelColumn } from './WheelColumn';

const padNumber = (value: number) => String(value).padStart(2, '0');

const HOUR_24_LABELS = Array.from({ length: 24 }, (_, hour) => padNumber(hour));
const HOUR_12_LABELS = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => padNumber(minute));

/** Returns the AM and PM labels of `locale`, or none when it uses a 24-hour clock. */
function getPeriodLabels(locale: string): string[] {
  const formatter = new Intl.DateTimeFormat(locale, { hour: 'numeric' });
  return [9, 15]
    .flatMap((hour) => formatter.formatToParts(new Date(2000, 0, 1, hour)))
    .filter((part) => part.type === 'dayPeriod')
    .map((part) => part.value);
}

export function WheelTimePicker({ time, locale, onChange }: TimePickerProps) {
  const { colors } = useTheme();
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const periodLabels = getPeriodLabels(locale);
  const hourLabels = periodLabels.length > 0 ? HOUR_12_LABELS : HOUR_24_LABELS;
  const hourIndex = hour % hourLabels.length;
  const periodIndex = Math.floor(hour / hourLabels.length);

  const changeTime = (nextHour: number, nextMinute: number) =>
    onChange(`${padNumber(nextHour)}:${padNumber(nextMinute)}`);

  return (
    <View testID="time-picker" style={styles.picker}>
      <View style={[styles.selection, { backgroundColor: colors.accentTint, borderColor: colors.accentBorder }]} />
      <WheelColumn
        name="Hour"
        labels={hourLabels}
        selectedIndex={hourIndex}
        onSelect={(index) => changeTime(periodIndex * 12 + index, minute)}
      />
      <WheelColumn
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={minute}
        onSelect={(index) => changeTime(hour, index)}
      />
      {periodLabels.length > 0 && (
        <WheelColumn
          name="Period"
          labels={periodLabels}
          selectedIndex={periodIndex}
          onSelect={(index) => changeTime(index * 12 + hourIndex, minute)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', height: WHEEL_HEIGHT },
  selection: {
    position: 'absolute',
    top: (WHEEL_HEIGHT - ROW_HEIGHT) / 2,
    right: 0,
    left: 0,
    height: ROW_HEIGHT,
    borderRadius: 14,
    borderWidth: 1,
  },
});
