import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPermission } from './createPermission';
import type { Notifications } from './Dependencies';

/** Scheduling with the identifier of a pending notification replaces it. */
const REMINDER_IDENTIFIER = 'daily-reminder';
const REMINDER_CHANNEL_ID = 'reminders';

export function createNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: createPermission(ExpoNotifications.getPermissionsAsync, ExpoNotifications.requestPermissionsAsync),
    async configureChannel(channelName) {
      if (Platform.OS !== 'android') return;
      await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
    },
    async scheduleReminder({ hour, minute, title, body }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: REMINDER_IDENTIFIER,
        content: { title, body, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_CHANNEL_ID,
          hour,
          minute,
        },
      });
    },
    cancelReminder: () => ExpoNotifications.cancelScheduledNotificationAsync(REMINDER_IDENTIFIER),
    subscribeToReminderTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
