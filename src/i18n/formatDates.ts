import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

interface DateContext {
  t: TFunction;
  locale: string;
  currentTime: number;
}

/** Formats `savedAt` relative to `currentTime` up to yesterday, and as a calendar date before that. */
export function formatSavedDate(
  savedAt: number,
  style: 'short' | 'long',
  { t, locale, currentTime }: DateContext,
): string {
  const now = dayjs(currentTime);
  const minuteCount = now.diff(savedAt, 'minute');
  const hourCount = now.diff(savedAt, 'hour');

  if (minuteCount < 1) return t(`savedDate.${style}.now`);
  if (hourCount < 1) return t(`savedDate.${style}.minutes`, { count: minuteCount });
  if (hourCount < 24) return t(`savedDate.${style}.hours`, { count: hourCount });
  if (now.subtract(1, 'day').isSame(savedAt, 'day')) return t(`savedDate.${style}.yesterday`);

  const year = now.isSame(savedAt, 'year') ? undefined : 'numeric';
  const date = new Date(savedAt).toLocaleDateString(locale, { year, month: 'short', day: 'numeric' });
  return t(`savedDate.${style}.date`, { date });
}

/** `time` is local time as `HH:mm`. */
export function formatTimeOfDay(time: string, locale: string): string {
  return new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}
