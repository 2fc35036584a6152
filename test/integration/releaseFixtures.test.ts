import Sqlite from 'better-sqlite3';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '../../src/db/createDatabase';
import { openDatabase } from '../../src/db/openDatabase';
import { deleteArticle } from '../../src/services/articles/deleteArticle';
import { getSettings } from '../../src/services/settings/settings';
import { isDesktopJobAttached } from '../helpers/library/desktopJobRows';
import { importJson } from '../helpers/library/exportFiles';
import { listArticleIds, readLibrary } from '../helpers/library/readLibrary';
import { openTestConnection, openTestDatabase } from '../helpers/openTestConnection';

const NO_SUMMARY = { shortSummary: null, longSummary: null, summarySource: null };
const NO_FAILURE = { failCount: 0, failureReason: null };
const NO_USER_EDITS = { readAt: null, categoryName: 'Uncategorized', categorySource: 'auto', note: '', tags: [] };

function createExpectedLibrary(desktopJobState: string) {
  return {
    categories: [
      { name: 'Food', icon: 'restaurant', color: '#f97316', isSystem: false },
      { name: '旅行', icon: 'airplane', color: '#06b6d4', isSystem: false },
      { name: 'Uncategorized', icon: 'file-tray', color: '#64748b', isSystem: true },
    ],
    tags: [
      { name: 'tea', articleCount: 2 },
      { name: 'to try', articleCount: 1 },
      { name: '散歩', articleCount: 1 },
    ],
    articles: [
      {
        ...NO_FAILURE,
        id: 'a1',
        url: 'https://tea.example/sencha',
        originalUrl: 'https://tea.example/sencha?utm_source=feed#water',
        title: 'Brewing sencha like a café',
        siteName: 'Tea Notes',
        savedAt: Date.parse('2026-03-04T09:00:00Z'),
        readAt: null,
        categoryName: 'Food',
        categorySource: 'user',
        shortSummary: 'Water at 70 °C keeps sencha sweet.',
        longSummary: null,
        summarySource: 'device',
        summaryState: 'done',
        excerpt: 'Boiling water makes sencha bitter.',
        readingMinutes: 4,
        note: "Try it with Mina's kettle.\nOne minute.",
        tags: [
          { name: 'to try', source: 'user' },
          { name: 'tea', source: 'auto' },
        ],
        extractedText: 'Boiling water makes sencha bitter.\n\nLet it cool first.',
      },
      {
        ...NO_FAILURE,
        id: 'a2',
        title: '宇治の茶畑を歩く',
        readAt: Date.parse('2026-03-03T21:30:00Z'),
        categoryName: '旅行',
        categorySource: 'auto',
        shortSummary: '新茶の季節は五月。',
        longSummary: ['京都駅から電車で二十分。', '茶畑は川沿いに続く。'],
        summarySource: 'desktop',
        summaryState: 'done',
        tags: [
          { name: 'tea', source: 'auto' },
          { name: '散歩', source: 'auto' },
        ],
        extractedText: '朝の宇治は静かだ。',
      },
      {
        ...NO_SUMMARY,
        ...NO_FAILURE,
        ...NO_USER_EDITS,
        id: 'a3',
        title: '서울에서 만난 서점',
        summaryState: desktopJobState,
        extractedText: '골목 끝에 서점이 있다.',
      },
      {
        ...NO_SUMMARY,
        ...NO_USER_EDITS,
        id: 'a4',
        title: '',
        summaryState: 'failed',
        failCount: 3,
        failureReason: 'notFound',
        extractedText: null,
      },
    ],
  };
}

let directory: string;

function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

function openDatabaseFixture(): Promise<Database> {
  const path = join(directory, 'library.db');
  // The dump writes the search index's internal tables, which only unsafe mode permits.
  new Sqlite(path).unsafeMode().exec(readFixture('release-1-database.sql')).close();
  return openDatabase(openTestConnection(path));
}

async function importExportFixture(): Promise<Database> {
  const database = await openTestDatabase();
  await importJson(database, readFixture('release-1-export.json'));
  return database;
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'moonmark-fixture-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe.each([
  ['database', openDatabaseFixture, 'sentToDesktop'],
  ['export', importExportFixture, 'pending'],
])('the release 1 %s', (_fixture, openFixture, desktopJobState) => {
  it('has every article, tag and category', async () => {
    expect(await readLibrary(await openFixture())).toMatchObject(createExpectedLibrary(desktopJobState));
  });

  it.each([
    ['cafe kettle', ['a1']],
    ['京都', ['a2']],
    ['서울', ['a3']],
  ])('is searchable for %s', async (keyword, expectedIds) => {
    expect(await listArticleIds(await openFixture(), { keyword })).toEqual(expectedIds);
  });
});

describe('the release 1 database', () => {
  it('has its settings', async () => {
    expect(await getSettings(await openDatabaseFixture())).toMatchObject({
      reminderEnabled: true,
      reminderTime: '07:30',
      desktopMode: 'always',
      categorySuggestionDismissed: true,
    });
  });

  it('has its pairing and desktop job', async () => {
    const database = await openDatabaseFixture();

    expect(await database.selectRows('SELECT desktop_name FROM pairing')).toEqual([{ desktop_name: 'Studio Mac' }]);
    expect(await isDesktopJobAttached(database)).toBe(true);
  });

  it('accepts writes', async () => {
    const database = await openDatabaseFixture();

    await deleteArticle(database, 'a1');

    expect(await listArticleIds(database, { keyword: 'tea' })).toEqual(['a2']);
  });

  it('migrates to the schema of a fresh install', async () => {
    const selectSchema = (database: Database) => database.selectRows('SELECT sql FROM sqlite_schema ORDER BY name');

    expect(await selectSchema(await openDatabaseFixture())).toEqual(await selectSchema(await openTestDatabase()));
  });
});
