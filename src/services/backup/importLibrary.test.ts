import { insertDesktopJob, isDesktopJobAttached } from '../../../test/helpers/library/desktopJobRows';
import {
  createArticleEntry,
  createCategoryEntry,
  createExportJson,
  importJson,
  openLibrary,
  readBackupJson,
} from '../../../test/helpers/library/exportFiles';
import { listArticleIds, listCategoryNames, readLibrary } from '../../../test/helpers/library/readLibrary';
import { openTestConnection, openTestDatabase } from '../../../test/helpers/openTestConnection';
import type { Database } from '../../db/createDatabase';
import { openDatabase } from '../../db/openDatabase';
import { listCategories } from '../categories/listCategories';
import { importLibrary } from './importLibrary';
import { previewImport } from './previewImport';

const NEWER_TIME = '2026-03-02T00:00:00Z';
const SUMMARY = { summaryState: 'done', summarySource: 'device', shortSummary: 'Steep briefly.' };

function importNewerArticle(database: Database, fields: object) {
  const articles = [createArticleEntry('a', { savedAt: NEWER_TIME, ...fields })];
  return importJson(database, createExportJson({ articles }));
}

async function mergeArticle(localFields: object, importedFields: object) {
  const database = await openLibrary(createArticleEntry('a', localFields));
  await importNewerArticle(database, importedFields);
  return (await readLibrary(database)).articles;
}

function createLargeBackup() {
  const articles = Array.from({ length: 800 }, (_, index) => createArticleEntry(`${index}`, { tags: [`${index}`] }));
  return readBackupJson(createExportJson({ articles }));
}

it.each([
  ['newer', NEWER_TIME, 'Imported'],
  ['equal', '2026-03-01T18:00:00+09:00', 'Local'],
  ['older', '2026-02-01T00:00:00Z', 'Local'],
])('selects the version by savedAt when the imported one is %s', async (_relation, savedAt, title) => {
  const importedFields = { id: 'b', url: 'https://EXAMPLE.com/a?utm_source=x', title: 'Imported', savedAt };

  expect(await mergeArticle({ title: 'Local' }, importedFields)).toMatchObject([{ id: 'a', title }]);
});

it('adds an article whose id belongs to another local URL', async () => {
  const articles = await mergeArticle({}, { url: 'https://example.com/other' });

  expect(articles).toMatchObject([{ url: 'https://example.com/other' }, { id: 'a', url: 'https://example.com/a' }]);
});

describe('when the file wins', () => {
  it.each([
    ['Local', 'Imported', 'Imported\n\nLocal'],
    ['Local', '', 'Local'],
    ['', 'Imported', 'Imported'],
    ['Same', 'Same', 'Same'],
    ['Local', 'Imported\n\nLocal', 'Imported\n\nLocal'],
    ['read', 'Do not read', 'Do not read\n\nread'],
  ])('merges the local note %j and the imported note %j', async (localNote, importedNote, note) => {
    expect(await mergeArticle({ note: localNote }, { note: importedNote })).toMatchObject([{ note }]);
  });

  it.each([
    ['user', 'auto', 'Work', 'user'],
    ['user', 'user', 'Food', 'user'],
    ['auto', 'user', 'Food', 'user'],
    ['auto', 'auto', 'Food', 'auto'],
  ])(
    'with a local %s and an imported %s category, selects %s',
    async (local, imported, categoryName, categorySource) => {
      const articles = await mergeArticle(
        { categoryId: 'Work', categorySource: local },
        { categoryId: 'Food', categorySource: imported },
      );

      expect(articles).toMatchObject([{ categoryName, categorySource }]);
    },
  );

  it('keeps user tags and replaces automatic ones', async () => {
    const [article] = await mergeArticle(
      { tags: ['japan', 'tea', 'old'], autoTags: ['old'] },
      { tags: ['TEA', 'new'], autoTags: ['TEA', 'new'] },
    );

    expect(article?.tags).toEqual([
      { name: 'japan', source: 'user' },
      { name: 'tea', source: 'user' },
      { name: 'new', source: 'auto' },
    ]);
  });

  it.each([null, 'Imported'])('keeps the stored text when the imported text is %s', async (extractedText) => {
    const articles = await mergeArticle({ extractedText: 'Local' }, { extractedText });

    expect(articles).toMatchObject([{ extractedText: 'Local' }]);
  });

  it('takes the read state', async () => {
    expect(await mergeArticle({ readAt: NEWER_TIME }, {})).toMatchObject([{ readAt: null }]);
  });

  it('replaces the whole summary', async () => {
    const localFields = { ...SUMMARY, summarySource: 'desktop', shortSummary: 'Old.', longSummary: ['Old.'] };

    expect(await mergeArticle(localFields, SUMMARY)).toMatchObject([{ ...SUMMARY, longSummary: null }]);
  });

  it('keeps the local summary when the file has none', async () => {
    expect(await mergeArticle(SUMMARY, {})).toMatchObject([SUMMARY]);
  });

  it.each([
    ['detaches the desktop job when the file has a summary', SUMMARY, false],
    ['keeps the desktop job when the file has no summary', {}, true],
  ])('%s', async (_title, importedFields, expected) => {
    const database = await openLibrary(createArticleEntry('a'));
    await insertDesktopJob(database, 'a');

    await importNewerArticle(database, importedFields);

    expect(await isDesktopJobAttached(database)).toBe(expected);
  });
});

describe('categories', () => {
  const categories = [
    createCategoryEntry('Travel', { sortOrder: 2 }),
    createCategoryEntry('WORK', { sortOrder: 1, icon: 'star' }),
    createCategoryEntry('未分類', { sortOrder: 0, icon: 'star', isSystem: true }),
  ];

  it('keeps the style and order of those that match by name', async () => {
    const database = await openLibrary();

    await importJson(database, createExportJson({ categories }));

    expect(await listCategories(database)).toMatchObject(
      ['Work', 'Food', 'Travel', 'Uncategorized'].map((name) => ({ name, icon: 'bookmark' })),
    );
  });

  it('takes the style and index of the system category on a fresh install', async () => {
    const database = await openTestDatabase();

    await importJson(database, createExportJson({ categories }));

    expect((await listCategories(database))[0]).toMatchObject({ name: 'Uncategorized', icon: 'star' });
  });

  it.each(['未分類', '未分类', '미분류'])('matches the name %s to the system category', async (name) => {
    const database = await openTestDatabase();

    await importJson(database, createExportJson({ categories: [createCategoryEntry(name)] }));

    expect(await listCategoryNames(database)).toEqual(['Uncategorized']);
  });
});

it.each([previewImport, importLibrary])('%p counts the changes', async (operation) => {
  const database = await openLibrary(...['a', 'b', 'c'].map((id) => createArticleEntry(id)));
  const json = createExportJson({
    categories: ['Uncategorized', 'work', 'Travel', 'TRAVEL'].map((name) => createCategoryEntry(name)),
    articles: [createArticleEntry('a', { savedAt: NEWER_TIME }), ...[...'bcdef'].map((id) => createArticleEntry(id))],
  });

  expect(await operation(database, await readBackupJson(json), jest.fn())).toEqual({
    addedArticleCount: 3,
    updatedArticleCount: 1,
    unchangedArticleCount: 2,
    addedCategoryCount: 1,
  });
});

it('writes nothing for a preview', async () => {
  const database = await openTestDatabase();

  await previewImport(database, await createLargeBackup());

  expect(await listArticleIds(database)).toEqual([]);
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await importLibrary(await openTestDatabase(), await createLargeBackup(), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('writes 800 articles in fewer than 30 statements', async () => {
  const connection = openTestConnection();
  const runStatement = jest.spyOn(connection, 'runStatement');

  await importLibrary(await openDatabase(connection), await createLargeBackup(), jest.fn());

  expect(runStatement.mock.calls.length).toBeLessThan(30);
});
