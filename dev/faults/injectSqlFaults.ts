import type { SqlConnection } from '../../src/db/SqlConnection';
import { waitForDelay } from '../standIns/waitForDelay';
import type { FaultStore } from './createFaultStore';

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE|CREATE)\b/;

function waitForRelease(faultStore: FaultStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = faultStore.subscribe(({ isSqlHeld }) => {
      if (isSqlHeld) return;
      unsubscribe();
      resolve();
    });
  });
}

export function injectSqlFaults(connection: SqlConnection, faultStore: FaultStore): SqlConnection {
  async function applyFaults(sql: string): Promise<void> {
    if (faultStore.getState().isSqlHeld) await waitForRelease(faultStore);
    await waitForDelay(faultStore.getState().sqlDelayMs);
    if (faultStore.getState().isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('SQLITE_FULL: sqlite3 result code 13: database or disk is full');
    }
  }

  return {
    selectRows: (sql, parameters) => applyFaults(sql).then(() => connection.selectRows(sql, parameters)),
    runStatement: (sql, parameters) => applyFaults(sql).then(() => connection.runStatement(sql, parameters)),
    executeScript: (sql) => applyFaults(sql).then(() => connection.executeScript(sql)),
    isInTransaction: () => connection.isInTransaction(),
  };
}
