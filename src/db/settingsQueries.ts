import type { Transaction } from './createDatabase';
import type { Settings } from './model';
import type { SqlReader } from './SqlConnection';
import { selectRequiredRow } from './statements';

interface SettingsRow extends Pick<Settings, 'reminderTime' | 'desktopMode'> {
  reminderEnabled: number;
  categorySuggestionDismissed: number;
}

export async function selectSettings(reader: SqlReader): Promise<Settings> {
  const row = await selectRequiredRow<SettingsRow>(
    reader,
    `SELECT reminder_enabled AS reminderEnabled, reminder_time AS reminderTime, desktop_mode AS desktopMode,
       category_suggestion_dismissed AS categorySuggestionDismissed
     FROM settings`,
  );
  return {
    ...row,
    reminderEnabled: row.reminderEnabled === 1,
    categorySuggestionDismissed: row.categorySuggestionDismissed === 1,
  };
}

export async function updateSettingsRow(transaction: Transaction, settings: Settings): Promise<void> {
  const { reminderEnabled, reminderTime, desktopMode, categorySuggestionDismissed } = settings;
  await transaction.runStatement(
    'UPDATE settings SET reminder_enabled = ?, reminder_time = ?, desktop_mode = ?, category_suggestion_dismissed = ?',
    [Number(reminderEnabled), reminderTime, desktopMode, Number(categorySuggestionDismissed)],
  );
}
