import { formatSavedDate, formatTimeOfDay } from './formatDates';
import { i18n } from './i18n';

const CURRENT_TIME = new Date('2027-01-09T18:00').getTime();

it.each([
  ['2027-01-09T18:05', 'en', 'short', 'Now'],
  ['2027-01-09T17:15', 'en', 'short', '45m'],
  ['2027-01-09T17:00', 'en', 'long', 'Saved 1 hour ago'],
  ['2027-01-09T16:00', 'en', 'long', 'Saved 2 hours ago'],
  ['2027-01-08T09:00', 'en', 'short', 'Yesterday'],
  ['2027-01-04T09:00', 'en', 'short', 'Jan 4'],
  ['2026-12-24T09:00', 'en', 'short', 'Dec 24, 2026'],
  ['2027-01-04T09:00', 'ja', 'long', '1月4日に保存'],
  ['2027-01-09T17:00', 'zh-Hant', 'long', '1 小時前儲存'],
])('formats %s in %s (%s) as %s', (savedAt, locale, style, expected) => {
  const context = { t: i18n.getFixedT(locale), locale, currentTime: CURRENT_TIME };

  expect(formatSavedDate(new Date(savedAt).getTime(), style, context)).toBe(expected);
});

it.each([
  ['en-US', /^8:05\sPM$/],
  ['en-GB', /^20:05$/],
  ['ja-JP', /^20:05$/],
])('formats a time of day for %s', (locale, expectedPattern) => {
  expect(formatTimeOfDay('20:05', locale)).toMatch(expectedPattern);
});
