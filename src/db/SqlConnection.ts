export type SqlValue = string | number | null;

export interface StatementResult {
  changeCount: number;
  lastInsertRowId: number;
}

export interface SqlReader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection, as a driver provides it. Parameters are positional. */
export interface SqlConnection extends SqlReader {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<StatementResult>;
  executeScript(sql: string): Promise<void>;
  isInTransaction(): Promise<boolean>;
}
