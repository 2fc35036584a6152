import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countArticles, UNREAD_FILTER } from '../services/articles/listArticles';
import { createReminderScheduler } from '../services/reminder/createReminderScheduler';
import { getSettings } from '../services/settings/settings';
import { coalesceCalls } from '../utils/coalesceCalls';
import { showErrorToast } from '../utils/ui/errorMessages';
import { showToast } from '../utils/ui/showToast';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

/** A scheduled notification's text is fixed, so it is replaced when the unread count or the language changes. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { database, notifications } = useServices();
  const scheduler = useMemo(() => createReminderScheduler(notifications), [notifications]);
  const permissionStatus = usePermission('notifications', notifications.permission).status;

  // Android shows the channel's name in its system settings, so the name follows the language too.
  useEffect(() => {
    if (permissionStatus !== 'granted') return;
    notifications.configureChannel(t('settings.dailyReminder')).catch(showErrorToast);
  }, [notifications, permissionStatus, t]);

  useEffect(() => {
    if (permissionStatus === undefined) return;

    async function synchronizeReminder() {
      const { reminderEnabled, reminderTime } = await getSettings(database);
      const unreadCount = await countArticles(database, UNREAD_FILTER);
      await scheduler.synchronizeReminder({
        isEnabled: reminderEnabled && permissionStatus === 'granted',
        time: reminderTime,
        unreadCount,
        title: t('reminder.title'),
        body: t('reminder.body', { count: unreadCount }),
      });
    }

    const requestSynchronization = coalesceCalls(() =>
      synchronizeReminder().catch(() => showToast({ message: t('reminder.schedulingFailed'), tone: 'error' })),
    );
    requestSynchronization();
    // Not a query: its updates need timers, which Android pauses when a saved share returns to the source app.
    return database.subscribeToCommits(requestSynchronization);
  }, [database, scheduler, permissionStatus, t]);
}
