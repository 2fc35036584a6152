import pLimit from 'p-limit';
import type { SqlConnection } from '../../src/db/SqlConnection';
import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';

export interface SharedConnection extends SqlConnection {
  /** Waits for an open transaction to end, then blocks all other calls until `operation` settles. */
  runExclusively(operation: (connection: SqlConnection) => Promise<void>): Promise<void>;
}

/** Opens one connection on first use and shares it between the dev tools and every mount of the app. */
export function createSharedConnection(openConnection: () => Promise<SqlConnection>): SharedConnection {
  const limitConcurrency = pLimit(1);
  let openedConnection: SqlConnection | undefined;

  function enqueueCall<Result>(call: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return limitConcurrency(async () => {
      openedConnection ??= await openConnection();
      return call(openedConnection);
    });
  }

  return {
    selectRows: (sql, parameters) => enqueueCall((connection) => connection.selectRows(sql, parameters)),
    runStatement: (sql, parameters) => enqueueCall((connection) => connection.runStatement(sql, parameters)),
    executeScript: (sql) => enqueueCall((connection) => connection.executeScript(sql)),
    isInTransaction: () => enqueueCall((connection) => connection.isInTransaction()),
    async runExclusively(operation) {
      async function attemptOperation(connection: SqlConnection): Promise<boolean> {
        if (await connection.isInTransaction()) return false;
        await operation(connection);
        return true;
      }
      while (!(await enqueueCall(attemptOperation))) await yieldToEventLoop();
    },
  };
}
