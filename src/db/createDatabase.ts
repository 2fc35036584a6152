import pLimit, { type LimitFunction } from 'p-limit';
import { createEmitter, type Unsubscribe } from '../utils/createEmitter';
import type { SqlConnection, SqlReader } from './SqlConnection';

export type Transaction = Omit<SqlConnection, 'isInTransaction'>;

/** Every write goes through runTransaction, so commit listeners see every change. */
export interface Database extends SqlReader {
  /** `operation` must use its `transaction` argument: a call on the Database would wait for it forever. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribeToCommits(listener: () => void): Unsubscribe;
}

/** Android can remount the app while earlier work still uses the connection, so both must share one queue. */
const queuesByConnection = new WeakMap<SqlConnection, LimitFunction>();

/** Serializes all access to `connection`. expo-sqlite's own transaction helpers take no lock or drop foreign keys. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueueOperation = queuesByConnection.get(connection) ?? pLimit(1);
  queuesByConnection.set(connection, enqueueOperation);
  const commitEmitter = createEmitter();

  async function executeTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await operation(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, such as SQLITE_FULL.
      if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
      throw error;
    }
  }

  return {
    selectRows: (sql, parameters) => enqueueOperation(() => connection.selectRows(sql, parameters)),
    async runTransaction(operation) {
      const result = await enqueueOperation(() => executeTransaction(operation));
      commitEmitter.emit();
      return result;
    },
    subscribeToCommits: commitEmitter.subscribe,
  };
}
