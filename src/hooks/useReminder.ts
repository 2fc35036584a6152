import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../utils/ui/errorMessages';
import { usePermission } from './usePermission';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** The reminder is enabled only while both the setting and the notification permission are. */
export function useReminder() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { settings, changeSettings } = useSettings();
  const { status, isDenied, requestAccess } = usePermission('notifications', notifications.permission);

  async function enableReminder() {
    await notifications.configureChannel(t('settings.dailyReminder'));
    await changeSettings({ reminderEnabled: await requestAccess() });
  }

  function setEnabled(isEnabled: boolean) {
    return isEnabled ? enableReminder().catch(showErrorToast) : changeSettings({ reminderEnabled: false });
  }

  return {
    isEnabled: settings?.reminderEnabled === true && status === 'granted',
    isDenied,
    time: settings?.reminderTime,
    setEnabled,
    setTime: (reminderTime: string) => changeSettings({ reminderTime }),
  };
}
