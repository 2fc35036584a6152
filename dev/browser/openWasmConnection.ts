import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../../src/db/SqlConnection';

/** Global defined by SQLITE_SCRIPT_PATH. */
declare const sqlite3InitModule: typeof initializeSqlite;

const SQLITE_SCRIPT_PATH = '/sqlite3.js';

/**
 * A write past localStorage's quota of 5 million characters leaves the database unreadable. This many 8 KiB pages
 * fit together with their journal at two characters a byte, so SQLite reports SQLITE_FULL first.
 */
const MAX_PERSISTENT_PAGE_COUNT = 150;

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

/** expo-sqlite has no FTS5 on the web. A persistent database is in localStorage. */
export async function openWasmConnection(isPersistent: boolean): Promise<SqlConnection> {
  // The library warns at each start that OPFS, which the preview does not use, is unavailable.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  await loadScript(SQLITE_SCRIPT_PATH);
  const { oo1, capi } = await sqlite3InitModule();
  const database = isPersistent ? new oo1.JsStorageDb('local') : new oo1.DB(':memory:');
  if (isPersistent) database.exec(`PRAGMA max_page_count = ${MAX_PERSISTENT_PAGE_COUNT}`);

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
