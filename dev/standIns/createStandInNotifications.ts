import type { DailyReminder, Notifications } from '../../src/platform/Dependencies';
import { createEmitter } from '../../src/utils/createEmitter';
import { createStandInPermission, type StandInPermission } from './createStandInPermission';

export interface StandInNotifications extends Notifications {
  permission: StandInPermission;
  getScheduledReminder: () => DailyReminder | null;
  tapReminder: () => void;
}

export function createStandInNotifications(): StandInNotifications {
  const tapEmitter = createEmitter();
  let scheduledReminder: DailyReminder | null = null;

  return {
    permission: createStandInPermission(),
    configureChannel: () => Promise.resolve(),
    async scheduleReminder(reminder) {
      scheduledReminder = reminder;
    },
    async cancelReminder() {
      scheduledReminder = null;
    },
    subscribeToReminderTaps: tapEmitter.subscribe,
    getScheduledReminder: () => scheduledReminder,
    tapReminder: () => tapEmitter.emit(),
  };
}
