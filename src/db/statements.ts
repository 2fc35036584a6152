import { splitIntoBatches } from '../utils/splitIntoBatches';
import type { Transaction } from './createDatabase';
import type { SqlReader, SqlValue } from './SqlConnection';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const MAX_ROWS_PER_STATEMENT = 1000;

/** Right-hand side of `IN` for a list of any length. Its one parameter is the list as JSON. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export const RANDOM_ID = 'lower(hex(randomblob(16)))';

export async function selectRequiredRow<Row>(reader: SqlReader, sql: string, parameters?: SqlValue[]): Promise<Row> {
  const [row] = await reader.selectRows<Row>(sql, parameters);
  if (!row) throw new Error(`Statement returned no row: ${sql}`);
  return row;
}

/** Writes many rows per statement, because each call is a native round trip. `buildSql` receives a VALUES clause. */
export async function writeRows(
  transaction: Transaction,
  rows: SqlValue[][],
  buildSql: (valuesClause: string) => string,
): Promise<void> {
  for (const batch of splitIntoBatches(rows, MAX_ROWS_PER_STATEMENT)) {
    const placeholders = batch.map((row) => `(${row.map(() => '?').join(', ')})`);
    await transaction.runStatement(buildSql(`VALUES ${placeholders.join(', ')}`), batch.flat());
  }
}
