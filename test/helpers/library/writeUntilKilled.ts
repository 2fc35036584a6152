// Child process of databaseDurability.test.ts. Arguments: the database path, then optionally an export file to import.
import { readFileSync, writeSync } from 'node:fs';
import type { Database } from '../../../src/db/createDatabase';
import { openDatabase } from '../../../src/db/openDatabase';
import { saveArticle } from '../../../src/services/articles/saveArticle';
import { importLibrary } from '../../../src/services/backup/importLibrary';
import { openTestConnection } from '../openTestConnection';
import { readBackupJson } from './exportFiles';

/** Prints each id once its save is confirmed. The parent kills the process. */
async function saveArticles(database: Database): Promise<never> {
  for (let index = 0; ; index += 1) {
    const { id } = await saveArticle(database, { url: `https://example.com/saved/${index}`, title: 'Saved' });
    writeSync(process.stdout.fd, `${id}\n`);
  }
}

async function importFirstHalf(database: Database, exportPath: string): Promise<void> {
  await importLibrary(database, await readBackupJson(readFileSync(exportPath, 'utf8')), (fraction) => {
    if (fraction >= 0.5) process.kill(process.pid, 'SIGKILL');
  });
}

async function runWriter([databasePath, exportPath]: string[]): Promise<void> {
  const connection = openTestConnection(databasePath);
  // A small cache makes SQLite write uncommitted pages to the disk, as it does for a large import.
  await connection.executeScript('PRAGMA cache_size = 10');
  const database = await openDatabase(connection);
  await (exportPath ? importFirstHalf(database, exportPath) : saveArticles(database));
}

void runWriter(process.argv.slice(2));
