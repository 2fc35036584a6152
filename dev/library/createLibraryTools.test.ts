import { openDatabase } from '../../src/db/openDatabase';
import {
  ALL_ARTICLES_FILTER,
  countArticles,
  listArticles,
  UNREAD_FILTER,
} from '../../src/services/articles/listArticles';
import { saveArticle } from '../../src/services/articles/saveArticle';
import { listCategories } from '../../src/services/categories/listCategories';
import { listTags } from '../../src/services/tags/listTags';
import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';
import { openTestConnection } from '../../test/helpers/openTestConnection';
import { createLibraryTools } from './createLibraryTools';
import { createSharedConnection } from './createSharedConnection';

async function openLibrary(languageTag = 'en-US') {
  const sqlConnection = createSharedConnection(async () => openTestConnection());
  const tools = createLibraryTools({ sqlConnection, getLanguageTags: () => [languageTag], onChange: jest.fn() });
  return { database: await openDatabase(sqlConnection), tools };
}

it('loads 12 sample articles, of which 9 are unread', async () => {
  const { database, tools } = await openLibrary();

  await tools.loadSampleLibrary();

  expect(await countArticles(database, ALL_ARTICLES_FILTER)).toBe(12);
  expect(await countArticles(database, UNREAD_FILTER)).toBe(9);
});

it('names the categories in the current language', async () => {
  const { database, tools } = await openLibrary('ko-KR');

  await tools.loadSampleLibrary();

  const categories = (await listCategories(database)).filter((category) => !category.isSystem);
  expect(categories.map((category) => category.name)).toEqual(['업무', '과학', '기술', '음식', '여행']);
});

it('lists an article in the current language first', async () => {
  const { database, tools } = await openLibrary('zh-TW');

  await tools.loadSampleLibrary();

  const { articles } = await listArticles(database, UNREAD_FILTER, null);
  expect(articles[0].title).toBe('夜市裡，只賣一碗湯的四十年');
});

it('keeps a sample article that is already saved', async () => {
  const { database, tools } = await openLibrary();
  const { id } = await saveArticle(database, { url: 'https://slowkitchen.example/cold-dough', title: 'Shared title' });

  await tools.loadSampleLibrary();

  const { articles } = await listArticles(database, ALL_ARTICLES_FILTER, null);
  expect(articles).toHaveLength(12);
  expect(articles[0]).toMatchObject({ id, title: 'Shared title' });
});

it("waits for the app's open transaction", async () => {
  const { database, tools } = await openLibrary();

  const { loadPromise } = await database.runTransaction(async () => {
    const loadPromise = tools.loadSampleLibrary();
    await yieldToEventLoop();
    return { loadPromise };
  });
  await loadPromise;

  expect(await countArticles(database, ALL_ARTICLES_FILTER)).toBe(12);
});

it.each([
  [600, 75],
  [5, 40],
  [3, 0],
])('generates %i articles with %i tags', async (articleCount, tagCount) => {
  const { database, tools } = await openLibrary();

  await tools.loadGeneratedLibrary(articleCount, tagCount);

  expect(await countArticles(database, ALL_ARTICLES_FILTER)).toBe(articleCount);
  expect(await listTags(database, { limit: 1000 })).toHaveLength(tagCount);
});

it('leaves only the system category after clearLibrary', async () => {
  const { database, tools } = await openLibrary();
  await tools.loadGeneratedLibrary(40, 5);

  await tools.clearLibrary();

  expect(await countArticles(database, ALL_ARTICLES_FILTER)).toBe(0);
  expect(await listCategories(database)).toMatchObject([{ isSystem: true }]);
});
