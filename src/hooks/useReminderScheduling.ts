import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREAD_FILTER } from '../services/articles/listArticles';
import { createReminderScheduler } from '../services/reminder/createReminderScheduler';
import { useArticleCount } from './articleQueries';
import { showToast } from '../utils/ui/showToast';
import { useReminder } from './useReminder';
import { useServices } from './useServices';

/** A scheduled notification's text is fixed, so it is replaced when the unread count or the language changes. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const scheduler = useMemo(() => createReminderScheduler(notifications), [notifications]);
  const { isLoaded, isEnabled, time } = useReminder();
  const unreadCount = useArticleCount(UNREAD_FILTER);

  useEffect(() => {
    if (!isLoaded || time === undefined || unreadCount === undefined) return;
    const text = { title: t('reminder.title'), body: t('reminder.body', { count: unreadCount }) };
    scheduler
      .synchronizeReminder({ isEnabled, time, unreadCount, ...text })
      .catch(() => showToast({ message: t('reminder.schedulingFailed'), tone: 'error' }));
  }, [scheduler, isLoaded, isEnabled, time, unreadCount, t]);
}
