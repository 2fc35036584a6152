import { openTestDatabase } from '../../test/helpers/openTestConnection';
import { ALL_ARTICLES_FILTER } from '../services/articles/listArticles';
import { selectArticleCount, selectArticlePage, type ArticleFilter } from './articleListQueries';
import type { SqlReader } from './SqlConnection';

/** The app never runs ANALYZE, so SQLite chooses the same plans at every library size. */
async function explainQuery(runQuery: (reader: SqlReader) => Promise<unknown>): Promise<string> {
  const database = await openTestDatabase();
  const steps: { detail: string }[] = [];
  await runQuery({
    async selectRows(sql, parameters) {
      steps.push(...(await database.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return database.selectRows(sql, parameters);
    },
  });
  return steps.map((step) => step.detail).join('\n');
}

describe.each<[Partial<ArticleFilter>, string]>([
  [{}, 'articles_by_saved_at'],
  [{ unreadOnly: true }, 'unread_articles'],
  [{ categoryId: 'a' }, 'articles_by_category'],
  [{ categoryId: 'a', unreadOnly: true }, 'unread_articles_by_category'],
  [{ tagIds: ['a'] }, 'articles_by_saved_at'],
  [{ tagIds: ['a', 'b'], unreadOnly: true }, 'unread_articles'],
  [{ keyword: 'tea' }, 'articles_by_saved_at'],
  [{ keyword: 'tea', categoryId: 'a', tagIds: ['a'], unreadOnly: true }, 'unread_articles_by_category'],
])('filter %j', (overrides, indexName) => {
  const filter = { ...ALL_ARTICLES_FILTER, ...overrides };

  it(`seeks to the cursor in ${indexName}, without sorting`, async () => {
    const plan = await explainQuery((reader) => selectArticlePage(reader, filter, { savedAt: 1, rowId: 1 }, 30));

    expect(plan).toMatch(new RegExp(`SEARCH articles USING INDEX ${indexName} \\(.*saved_at<\\?\\)`));
    expect(plan).not.toContain('TEMP B-TREE FOR ORDER BY');
  });

  it('counts without a table scan', async () => {
    const plan = await explainQuery((reader) => selectArticleCount(reader, filter));

    expect(plan).not.toMatch(/^SCAN \w+$/m);
  });
});
