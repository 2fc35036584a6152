import { insertMissingTexts } from '../../db/articleTextQueries';
import type { Transaction } from '../../db/createDatabase';
import { reindexArticle } from '../../db/searchIndex';
import { updatePageFields } from '../../db/summaryQueries';
import { createExcerpt } from '../articles/createExcerpt';
import type { ArticleContent } from '../extraction/loadArticleContent';

/** The page's title replaces a shared one. Changes nothing when the article has been deleted. */
export async function storePageContent(
  transaction: Transaction,
  articleId: string,
  content: ArticleContent,
): Promise<void> {
  await updatePageFields(transaction, articleId, { ...content, excerpt: createExcerpt(content.text) });
  await insertMissingTexts(transaction, [{ articleId, text: content.text }]);
  await reindexArticle(transaction, articleId);
}
