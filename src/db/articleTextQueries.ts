import type { Transaction } from './createDatabase';
import type { SqlReader } from './SqlConnection';
import { JSON_LIST, selectRequiredRow, writeRows } from './statements';

interface ArticleTextRow {
  articleId: string;
  text: string;
}

/** Returns the stored texts by article id. */
export async function findArticleTexts(reader: SqlReader, articleIds: string[]): Promise<Map<string, string>> {
  const rows = await reader.selectRows<ArticleTextRow>(
    `SELECT id AS articleId, text FROM articles JOIN article_texts ON article_row_id = row_id WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(articleIds)],
  );
  return new Map(rows.map((row) => [row.articleId, row.text]));
}

export async function findArticleText(reader: SqlReader, articleId: string): Promise<string | null> {
  const texts = await findArticleTexts(reader, [articleId]);
  return texts.get(articleId) ?? null;
}

export async function selectTextCount(reader: SqlReader): Promise<number> {
  const row = await selectRequiredRow<{ count: number }>(reader, 'SELECT count(*) AS count FROM article_texts');
  return row.count;
}

/** An article that already has a text keeps it. */
export function insertMissingTexts(transaction: Transaction, rows: ArticleTextRow[]): Promise<void> {
  return writeRows(
    transaction,
    rows.map((row) => [row.articleId, row.text]),
    (values) => `
      WITH entries (article_id, text) AS (${values})
      INSERT OR IGNORE INTO article_texts (article_row_id, text)
      SELECT row_id, text FROM entries CROSS JOIN articles ON id = article_id`,
  );
}
