import { insertMissingTexts } from '../../db/articleTextQueries';
import type { Transaction } from '../../db/createDatabase';
import { reindexArticle } from '../../db/searchIndex';
import { updatePageFields } from '../../db/summaryQueries';
import { collapseWhitespace, truncateText } from '../../utils/text';
import type { ArticleContent } from '../extraction/loadArticleContent';

const MAX_EXCERPT_LENGTH = 240;

/** The page's title replaces a shared one. Changes nothing when the article has been deleted. */
export async function storePageContent(
  transaction: Transaction,
  articleId: string,
  content: ArticleContent,
): Promise<void> {
  const excerpt = truncateText(collapseWhitespace(content.text), MAX_EXCERPT_LENGTH);
  await updatePageFields(transaction, articleId, { ...content, excerpt });
  await insertMissingTexts(transaction, [{ articleId, text: content.text }]);
  await reindexArticle(transaction, articleId);
}
