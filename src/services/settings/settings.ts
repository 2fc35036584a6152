import type { Database } from '../../db/createDatabase';
import type { Settings } from '../../db/model';
import { selectSettings, updateSettingsRow } from '../../db/settingsQueries';
import type { SqlReader } from '../../db/SqlConnection';

export function getSettings(database: SqlReader): Promise<Settings> {
  return selectSettings(database);
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const settings = await selectSettings(transaction);
    await updateSettingsRow(transaction, { ...settings, ...changes });
  });
}
