import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { insertDesktopJob, isDesktopJobAttached } from '../../../test/helpers/library/desktopJobRows';
import {
  getCategoryId,
  listAllArticles,
  listArticleIds,
  listTagNames,
  readLibrary,
} from '../../../test/helpers/library/readLibrary';
import type { Database } from '../../db/createDatabase';
import { deleteCategory } from '../categories/deleteCategory';
import { addUserTag } from '../tags/articleTags';
import { deleteArticle, restoreArticle, type ArticleSnapshot } from './deleteArticle';
import { getArticle } from './getArticle';
import { ALL_ARTICLES_FILTER, countArticles } from './listArticles';
import { saveArticle } from './saveArticle';
import { setArticleNote } from './updateArticle';

const ARTICLE_URL = 'https://example.com/tea';

let database: Database;

async function deleteTeaArticle(): Promise<ArticleSnapshot> {
  const snapshot = await deleteArticle(database, 'tea');
  if (!snapshot) throw new Error('Article "tea" does not exist');
  return snapshot;
}

beforeEach(async () => {
  database = await openLibrary(
    createArticleEntry('coffee', { tags: ['drinks'], savedAt: '2026-03-02T00:00:00Z' }),
    createArticleEntry('tea', {
      title: 'Green tea',
      originalUrl: 'https://example.com/tea#steeping',
      categoryId: 'Food',
      categorySource: 'user',
      summaryState: 'done',
      summarySource: 'desktop',
      shortSummary: 'Steep briefly.',
      longSummary: ['One.', 'Two.'],
      extractedText: 'Water matters.',
      note: 'Buy sencha',
      tags: ['japan', 'drinks'],
      autoTags: ['drinks'],
    }),
  );
});

describe('deleteArticle', () => {
  it('deletes the page text', async () => {
    await deleteTeaArticle();

    expect(await database.selectRows('SELECT text FROM article_texts')).toEqual([]);
  });

  it('deletes the search entry', async () => {
    await deleteTeaArticle();

    expect(await countArticles(database, { ...ALL_ARTICLES_FILTER, keyword: 'sencha' })).toBe(0);
  });

  it('deletes only the tags that no other article uses', async () => {
    await deleteTeaArticle();

    expect(await listTagNames(database)).toEqual(['drinks']);
  });

  it('returns null for a missing article', async () => {
    expect(await deleteArticle(database, 'missing')).toBeNull();
  });
});

describe('restoreArticle', () => {
  it('restores the whole library', async () => {
    const library = await readLibrary(database);

    await restoreArticle(database, await deleteTeaArticle());

    expect(await readLibrary(database)).toEqual(library);
  });

  it('restores the article to a search that was active at the delete', async () => {
    const article = await getArticle(database, 'tea');
    const filter = { keyword: 'sencha', tagIds: article?.tags.map((tag) => tag.id) };

    await restoreArticle(database, await deleteTeaArticle());

    expect(await listArticleIds(database, filter)).toEqual(['tea']);
  });

  it('is idempotent', async () => {
    const library = await readLibrary(database);
    const snapshot = await deleteTeaArticle();

    await restoreArticle(database, snapshot);
    await restoreArticle(database, snapshot);

    expect(await readLibrary(database)).toEqual(library);
  });

  it.each(['summarizing', 'sentToDesktop'] as const)('returns %s to pending', async (summaryState) => {
    await restoreArticle(database, { ...(await deleteTeaArticle()), summaryState });

    expect(await getArticle(database, 'tea')).toMatchObject({ summaryState: 'pending' });
  });

  it('uses the system category when the category has been deleted', async () => {
    const snapshot = await deleteTeaArticle();
    await deleteCategory(database, snapshot.categoryId);

    await restoreArticle(database, snapshot);

    const categoryId = await getCategoryId(database, 'Uncategorized');
    expect(await getArticle(database, 'tea')).toMatchObject({ categoryId, categorySource: 'auto' });
  });

  it('reuses a tag that has been created again', async () => {
    const snapshot = await deleteTeaArticle();
    await addUserTag(database, 'coffee', 'Japan');

    await restoreArticle(database, snapshot);

    expect(await listTagNames(database)).toEqual(['drinks', 'Japan']);
  });
});

describe('restoreArticle after the URL has been saved again', () => {
  it('merges the snapshot into the new article', async () => {
    const snapshot = await deleteTeaArticle();
    const { id } = await saveArticle(database, { url: ARTICLE_URL });

    await restoreArticle(database, snapshot);

    const { articles } = await readLibrary(database);
    expect(articles).toMatchObject([
      {
        id,
        title: 'Green tea',
        categoryName: 'Food',
        shortSummary: 'Steep briefly.',
        summaryState: 'done',
        extractedText: 'Water matters.',
        note: 'Buy sencha',
        tags: [{ name: 'japan' }, { name: 'drinks' }],
      },
      { id: 'coffee' },
    ]);
  });

  it('keeps what the user entered for the new article', async () => {
    const snapshot = await deleteTeaArticle();
    const categoryId = await getCategoryId(database, 'Work');
    const { id } = await saveArticle(database, { url: ARTICLE_URL, categoryId });
    await setArticleNote(database, id, 'For the office');

    await restoreArticle(database, snapshot);

    expect(await listAllArticles(database, { categoryId })).toMatchObject([{ note: 'For the office\n\nBuy sencha' }]);
  });

  it('detaches the desktop job that the restored summary makes obsolete', async () => {
    const snapshot = await deleteTeaArticle();
    const { id } = await saveArticle(database, { url: ARTICLE_URL });
    await insertDesktopJob(database, id);

    await restoreArticle(database, snapshot);

    expect(await isDesktopJobAttached(database)).toBe(false);
  });
});
