import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateLocale } from '../../hooks/useDateLocale';
import { formatSavedDate } from '../../i18n/formatDates';

/** Renders a string for an enclosing AppText, so that each minute re-renders the date and not its card. */
export function SavedDate({ savedAt, format }: { savedAt: number; format: 'short' | 'long' }) {
  const { t } = useTranslation();
  const locale = useDateLocale();
  const currentTime = useCurrentTime();
  return formatSavedDate(savedAt, format, { t, locale, currentTime });
}
