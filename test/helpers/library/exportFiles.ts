import { createImportFile, createMemoryBackupFiles } from '../../../dev/standIns/createMemoryBackupFiles';
import type { Database } from '../../../src/db/createDatabase';
import { exportLibrary } from '../../../src/services/backup/exportLibrary';
import { importLibrary } from '../../../src/services/backup/importLibrary';
import type { ImportCounts } from '../../../src/services/backup/previewImport';
import { readImportFile, type LibraryBackup } from '../../../src/services/backup/readImportFile';
import { openTestDatabase } from '../openTestConnection';

export function createCategoryEntry(name: string, overrides: object = {}): object {
  return { id: name, name, icon: 'bookmark', color: '#8b5cf6', sortOrder: 0, isSystem: false, ...overrides };
}

/** Returns an entry with only the required fields. Its URL ends in `id`. */
export function createArticleEntry(id: string, overrides: object = {}): object {
  return {
    id,
    url: `https://example.com/${id}`,
    title: '',
    savedAt: '2026-03-01T09:00:00.000Z',
    categoryId: 'Uncategorized',
    categorySource: 'auto',
    summaryState: 'pending',
    failCount: 0,
    note: '',
    ...overrides,
  };
}

/** The default categories are Work, Food and Uncategorized, each with its name as its id. */
export function createExportJson(overrides: object = {}): string {
  const categories = [
    createCategoryEntry('Work'),
    createCategoryEntry('Food', { sortOrder: 1 }),
    createCategoryEntry('Uncategorized', { sortOrder: 2, isSystem: true }),
  ];
  const content = { version: 1, exportedAt: '2026-04-01T00:00:00Z', categories, tags: [], articles: [], ...overrides };
  return JSON.stringify(content, null, 2);
}

export function readBackupJson(json: string): Promise<LibraryBackup> {
  return readImportFile(createImportFile('backup.json', json));
}

export async function importJson(database: Database, json: string): Promise<ImportCounts> {
  return importLibrary(database, await readBackupJson(json), () => undefined);
}

export async function exportJson(database: Database): Promise<string> {
  const backupFiles = createMemoryBackupFiles();
  const { file } = await exportLibrary(database, backupFiles, () => undefined);
  await file.shareFile();
  return backupFiles.getSharedText() ?? '';
}

/** Opens a database that holds the default categories and `articles`. */
export async function openLibrary(...articles: object[]): Promise<Database> {
  const database = await openTestDatabase();
  await importJson(database, createExportJson({ articles }));
  return database;
}
