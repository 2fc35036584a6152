import { createDatabase, type Database } from './createDatabase';
import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';
import { selectRequiredRow } from './statements';

export class DatabaseVersionError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is newer than the supported version ${MIGRATIONS.length}`);
    this.name = 'DatabaseVersionError';
  }
}

/** Applies the missing migrations, each in a transaction. A database that cannot be opened is left as it is. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const { user_version: version } = await selectRequiredRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) throw new DatabaseVersionError(version);

  // With synchronous = NORMAL, a power loss could roll back a commit that the user saw confirmed.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;');

  const database = createDatabase(connection);
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return database;
}
