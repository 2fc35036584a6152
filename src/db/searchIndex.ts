import { findArticlesByIds } from './articleQueries';
import type { Transaction } from './createDatabase';
import type { Article } from './model';
import { buildIndexTokens } from './searchTokens';
import { writeRows } from './statements';

function listSearchableFields({ title, shortSummary, longSummary, note, tags }: Article): string[] {
  return [title, shortSummary ?? '', ...(longSummary ?? []), note, ...tags.map((tag) => tag.name)];
}

export async function reindexArticles(transaction: Transaction, articleIds: string[]): Promise<void> {
  const articles = await findArticlesByIds(transaction, articleIds);
  // FTS5 flushes a new segment whenever rowid decreases, hence the ORDER BY.
  await writeRows(
    transaction,
    articles.map((article) => [article.id, buildIndexTokens(listSearchableFields(article))]),
    (values) => `
      WITH entries (article_id, tokens) AS (${values})
      INSERT OR REPLACE INTO article_search (rowid, tokens)
      SELECT row_id, tokens FROM entries CROSS JOIN articles ON id = article_id ORDER BY row_id`,
  );
}

/** Call in the transaction that changes the article's title, summary, note or tags. */
export function reindexArticle(transaction: Transaction, articleId: string): Promise<void> {
  return reindexArticles(transaction, [articleId]);
}
