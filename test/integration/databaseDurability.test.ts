import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Database } from '../../src/db/createDatabase';
import { isStorageFullError } from '../../src/db/isStorageFullError';
import { openDatabase } from '../../src/db/openDatabase';
import { saveArticle } from '../../src/services/articles/saveArticle';
import { setArticleNote } from '../../src/services/articles/updateArticle';
import { createArticleEntry, createExportJson, importJson } from '../helpers/library/exportFiles';
import { listArticleIds, readLibrary } from '../helpers/library/readLibrary';
import { openTestConnection, type TestConnection } from '../helpers/openTestConnection';

const WRITER_PATH = require.resolve('../helpers/library/writeUntilKilled');
const LARGE_EXPORT_JSON = createExportJson({
  articles: Array.from({ length: 800 }, (_, index) =>
    createArticleEntry(`${index}`, { tags: ['imported'], extractedText: 'x'.repeat(2000) }),
  ),
});

let directory: string;
let databasePath: string;
let connection: TestConnection;
let database: Database;
let existingId: string;

async function openDatabaseFile(): Promise<void> {
  connection = openTestConnection(databasePath);
  database = await openDatabase(connection);
}

async function reopenDatabaseFile(): Promise<void> {
  connection.closeConnection();
  await openDatabaseFile();
  expect(await database.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

function spawnWriter(...writerArguments: string[]) {
  connection.closeConnection();
  const nodeArguments = ['--require', 'tsx/cjs', WRITER_PATH, databasePath, ...writerArguments];
  return spawn(process.execPath, nodeArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'moonmark-durability-'));
  databasePath = join(directory, 'library.db');
  await openDatabaseFile();
  existingId = (await saveArticle(database, { url: 'https://example.com/existing' })).id;
});

afterEach(() => {
  connection.closeConnection();
  rmSync(directory, { recursive: true });
});

it('uses a write-ahead log that is synchronized at each commit', async () => {
  expect(await database.selectRows('SELECT * FROM pragma_journal_mode, pragma_synchronous')).toEqual([
    { journal_mode: 'wal', synchronous: 2 },
  ]);
});

it('leaves a file that is not a database unchanged', async () => {
  connection.closeConnection();
  writeFileSync(databasePath, 'corrupt header'.repeat(100));

  await expect(openDatabaseFile()).rejects.toThrow('file is not a database');

  expect(readFileSync(databasePath, 'utf8')).toBe('corrupt header'.repeat(100));
});

describe('a killed process', () => {
  it.each([1, 50])('loses no confirmed save when it is killed after save %i', async (saveCount) => {
    const writer = spawnWriter();
    const confirmedIds: string[] = [];
    createInterface(writer.stdout).on('line', (id) => {
      if (confirmedIds.push(id) === saveCount) writer.kill('SIGKILL');
    });

    expect(await once(writer, 'close')).toEqual([null, 'SIGKILL']);
    await reopenDatabaseFile();

    expect(await listArticleIds(database, { keyword: 'saved' })).toEqual(expect.arrayContaining(confirmedIds));
  });

  it('leaves no part of an import that had reached the disk', async () => {
    const library = await readLibrary(database);
    const exportPath = join(directory, 'export.json');
    writeFileSync(exportPath, LARGE_EXPORT_JSON);

    expect(await once(spawnWriter(exportPath), 'close')).toEqual([null, 'SIGKILL']);
    expect(statSync(`${databasePath}-wal`).size).toBeGreaterThan(500_000);
    await reopenDatabaseFile();

    expect(await readLibrary(database)).toEqual(library);
  });
});

describe('a full disk', () => {
  const limitPageCount = (pageCount: number) => connection.executeScript(`PRAGMA max_page_count = ${pageCount}`);

  async function saveUntilFull(): Promise<{ confirmedIds: string[]; error: unknown }> {
    await limitPageCount(60);
    const confirmedIds = [existingId];
    try {
      for (;;) {
        const url = `https://example.com/${confirmedIds.length}/`.padEnd(1000, 'x');
        confirmedIds.unshift((await saveArticle(database, { url })).id);
      }
    } catch (error) {
      return { confirmedIds, error };
    }
  }

  it('fails a save with an error that isStorageFullError recognizes', async () => {
    const { error } = await saveUntilFull();

    expect(isStorageFullError(error)).toBe(true);
  });

  it('keeps exactly the confirmed saves', async () => {
    const { confirmedIds } = await saveUntilFull();

    await reopenDatabaseFile();

    expect(confirmedIds.length).toBeGreaterThan(5);
    expect(await listArticleIds(database)).toEqual(confirmedIds);
  });

  it('accepts a save once space is available, without a restart', async () => {
    await saveUntilFull();
    await limitPageCount(1000);

    const { id } = await saveArticle(database, { url: 'https://example.com/'.padEnd(8000, 'x') });

    expect(await listArticleIds(database)).toContain(id);
  });

  it('keeps the stored note and its search entry when an edit does not fit', async () => {
    await setArticleNote(database, existingId, 'sencha');
    await limitPageCount(60);

    await expect(setArticleNote(database, existingId, 'x'.repeat(500_000))).rejects.toThrow('disk is full');

    expect(await listArticleIds(database, { keyword: 'sencha' })).toEqual([existingId]);
  });

  it('leaves no part of an import whose first batches fit', async () => {
    const library = await readLibrary(database);
    await limitPageCount(350);

    await expect(importJson(database, LARGE_EXPORT_JSON)).rejects.toThrow('disk is full');
    await reopenDatabaseFile();

    expect(await readLibrary(database)).toEqual(library);
  });
});
