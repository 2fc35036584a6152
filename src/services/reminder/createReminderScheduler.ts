import pLimit from 'p-limit';
import type { DailyReminder, Notifications } from '../../platform/Dependencies';

export interface ReminderState {
  isEnabled: boolean;
  /** Local time as `HH:mm`. */
  time: string;
  unreadCount: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  synchronizeReminder: (state: ReminderState) => Promise<void>;
}

function buildReminder({ isEnabled, time, unreadCount, title, body }: ReminderState): DailyReminder | null {
  if (!isEnabled || unreadCount === 0) return null;
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute), title, body };
}

/** A scheduled notification's text is fixed, so each change replaces it. Calls are applied in order. */
export function createReminderScheduler(notifications: Notifications): ReminderScheduler {
  const enqueueUpdate = pLimit(1);
  /** Null while the system's state is unknown: at launch, and after a failed call. */
  let appliedReminderJson: string | null = null;

  async function applyReminder(reminder: DailyReminder | null): Promise<void> {
    const reminderJson = JSON.stringify(reminder);
    if (reminderJson === appliedReminderJson) return;

    appliedReminderJson = null;
    await (reminder ? notifications.scheduleReminder(reminder) : notifications.cancelReminder());
    appliedReminderJson = reminderJson;
  }

  return { synchronizeReminder: (state) => enqueueUpdate(applyReminder, buildReminder(state)) };
}
