import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../../src/db/SqlConnection';

/** Global defined by SQLITE_SCRIPT_PATH. */
declare const sqlite3InitModule: typeof initializeSqlite;

const SQLITE_SCRIPT_PATH = '/sqlite3.js';

function loadScript(scriptPath: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = scriptPath;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Script ${scriptPath} failed to load`));
    document.head.append(script);
  });
}

/** sqlite-wasm rejects an empty list for a statement that has no parameters. */
function toBindings(parameters: SqlValue[] = []): SqlValue[] | undefined {
  return parameters.length > 0 ? parameters : undefined;
}

/** expo-sqlite has no FTS5 on the web. A persistent database is in localStorage and limited by its quota. */
export async function openWasmConnection(isPersistent: boolean): Promise<SqlConnection> {
  await loadScript(SQLITE_SCRIPT_PATH);
  const { oo1, capi } = await sqlite3InitModule();
  const database = isPersistent ? new oo1.JsStorageDb('local') : new oo1.DB(':memory:');

  return {
    selectRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.selectObjects(sql, toBindings(parameters)).map((row) => ({ ...row }) as Row),
    async runStatement(sql, parameters) {
      database.exec({ sql, bind: toBindings(parameters) });
      return { changeCount: database.changes(), lastInsertRowId: Number(capi.sqlite3_last_insert_rowid(database)) };
    },
    async executeScript(sql) {
      database.exec(sql);
    },
    isInTransaction: async () => capi.sqlite3_txn_state(database, 'main') !== capi.SQLITE_TXN_NONE,
  };
}
