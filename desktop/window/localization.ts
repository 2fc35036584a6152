import dayjs from 'dayjs';

import { resolveLanguage, resolveLocale } from '../../src/i18n/resolveLanguage';
import type { MessageKey } from './messages/en';
import { MESSAGES } from './messages/messages';

const languageTags = [...navigator.languages];
const locale = resolveLocale(languageTags);

export const language = resolveLanguage(languageTags);

export function formatMessage(key: MessageKey, values: Record<string, string> = {}): string {
  return MESSAGES[language][key].replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

export function formatDate(time: number): string {
  return new Date(time).toLocaleDateString(locale, { year: 'numeric', month: 'short', day: 'numeric' });
}

/** Formats `time` as a time of day when it is today, and as a date otherwise. */
export function formatRecentTime(time: number): string {
  if (!dayjs().isSame(time, 'day')) return formatDate(time);
  return new Date(time).toLocaleTimeString(locale, { timeStyle: 'short' });
}
