import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../db/SqlConnection';

const DATABASE_FILE_NAME = 'moonmark.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  // The default also finalizes FTS5's internal statements on close, which is reported to crash.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { finalizeUnusedStatementsBeforeClosing: false });

  return {
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      const { changes, lastInsertRowId } = await database.runAsync(sql, parameters);
      return { changeCount: changes, lastInsertRowId };
    },
    executeScript: (sql) => database.execAsync(sql),
    isInTransaction: () => database.isInTransactionAsync(),
  };
}
