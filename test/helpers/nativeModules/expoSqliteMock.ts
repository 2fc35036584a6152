import type { SqlValue } from '../../../src/db/SqlConnection';
import { openTestConnection } from '../openTestConnection';

/** The part of expo-sqlite's SQLiteDatabase that the app calls, over a real in-memory database. */
export const openDatabaseAsync = jest.fn(async () => {
  const connection = openTestConnection();
  return {
    getAllAsync: connection.selectRows,
    execAsync: connection.executeScript,
    isInTransactionAsync: connection.isInTransaction,
    async runAsync(sql: string, parameters: SqlValue[]) {
      const { changeCount, lastInsertRowId } = await connection.runStatement(sql, parameters);
      return { changes: changeCount, lastInsertRowId };
    },
  };
});
