import { createArticleEntry, exportJson, importJson, openLibrary } from '../../../test/helpers/library/exportFiles';
import { openTestDatabase } from '../../../test/helpers/openTestConnection';
import type { Database } from '../../db/createDatabase';
import { saveArticle } from '../articles/saveArticle';
import type { ExportedArticle } from './exportFormat';
import { exportLibrary } from './exportLibrary';

jest.mock('./exportFormat', () => ({
  ...jest.requireActual('./exportFormat'),
  MAX_EXPORT_TEXT_BYTES: 20,
  MAX_IMPORT_BYTES: 500_000,
}));

function createContext() {
  const file = { appendText: jest.fn(), shareFile: jest.fn(), deleteFile: jest.fn() };
  const backupFiles = { createExportFile: async () => file, pickImportFile: async () => null };
  const onProgress = jest.fn();
  return {
    file,
    onProgress,
    runExport: (database: Database) => exportLibrary(database, backupFiles, onProgress),
    readArticles: (): ExportedArticle[] => JSON.parse(file.appendText.mock.calls.join('')).articles,
  };
}

function openLargeLibrary(): Promise<Database> {
  return openLibrary(
    ...Array.from({ length: 400 }, (_, index) => createArticleEntry(`${index}`, { extractedText: 'x' })),
  );
}

it('writes only the version 1 collections for an empty library', async () => {
  expect(JSON.parse(await exportJson(await openTestDatabase()))).toEqual({
    version: 1,
    exportedAt: expect.stringMatching(/^\d{4}-.+Z$/),
    categories: [expect.objectContaining({ name: 'Uncategorized', isSystem: true })],
    tags: [],
    articles: [],
  });
});

it('includes page text newest first, up to the limit in UTF-8 bytes', async () => {
  const { runExport, readArticles } = createContext();
  const texts = ['緑茶の話', null, '烏龍', '紅茶', 'x'];

  await runExport(
    await openLibrary(...texts.map((text, index) => createArticleEntry(`${index}`, { extractedText: text }))),
  );

  expect(readArticles().map((article) => article.extractedText)).toEqual(['緑茶の話', null, '烏龍', null, null]);
});

it('counts the omitted texts of all batches', async () => {
  const result = await createContext().runExport(await openLargeLibrary());

  expect(result).toMatchObject({ articleCount: 400, omittedTextCount: 380 });
});

it.each([
  [490_000, false],
  [500_000, true],
])('with a note of %i bytes, sets exceedsImportLimit to %s', async (length, exceedsImportLimit) => {
  const database = await openLibrary(createArticleEntry('a'));
  await database.runTransaction((transaction) =>
    transaction.runStatement('UPDATE articles SET note = ?', ['x'.repeat(length)]),
  );

  expect(await createContext().runExport(database)).toMatchObject({ exceedsImportLimit });
});

it('reports progress after each batch', async () => {
  const { runExport, onProgress } = createContext();

  await runExport(await openLargeLibrary());

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
});

it('includes an old article that is saved again during the export', async () => {
  const { runExport, onProgress, readArticles } = createContext();
  const database = await openLargeLibrary();
  onProgress.mockImplementationOnce(() => saveArticle(database, { url: 'https://example.com/399' }));

  await runExport(database);

  expect(readArticles()).toHaveLength(400);
});

it('deletes the file when a write fails', async () => {
  const { runExport, file } = createContext();
  file.appendText.mockRejectedValue(new Error('No space left on device'));

  await expect(runExport(await openTestDatabase())).rejects.toThrow('No space left on device');

  expect(file.deleteFile).toHaveBeenCalled();
});

it('exports an importable URL when percent-encoding takes it past the length limit', async () => {
  const database = await openTestDatabase();
  await saveArticle(database, { url: `https://example.com/${'茶'.repeat(1000)}` });

  const counts = await importJson(await openTestDatabase(), await exportJson(database));

  expect(counts.addedArticleCount).toBe(1);
});
