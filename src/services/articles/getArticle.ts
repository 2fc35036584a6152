import { findArticleById } from '../../db/articleQueries';
import { findArticleText } from '../../db/articleTextQueries';
import { MAX_TEXT_LENGTH, type Article } from '../../db/model';
import type { SqlReader } from '../../db/SqlConnection';

/** Truncation stops one code unit early rather than split a surrogate pair. */
const MIN_TRUNCATED_LENGTH = MAX_TEXT_LENGTH - 1;

export interface ArticleText {
  text: string;
  isTruncated: boolean;
}

export function getArticle(database: SqlReader, id: string): Promise<Article | null> {
  return findArticleById(database, id);
}

export async function getArticleText(database: SqlReader, id: string): Promise<ArticleText | null> {
  const text = await findArticleText(database, id);
  return text === null ? null : { text, isTruncated: text.length >= MIN_TRUNCATED_LENGTH };
}
