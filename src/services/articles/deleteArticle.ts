import { deleteArticleRow, findArticleById, findArticlesByUrls } from '../../db/articleQueries';
import { findArticleText } from '../../db/articleTextQueries';
import { findCategoryById, getSystemCategory } from '../../db/categoryQueries';
import type { Database, Transaction } from '../../db/createDatabase';
import type { ArticleSnapshot } from './ArticleSnapshot';
import { mergeSnapshots } from './mergeSnapshots';
import { resetInFlightState } from './summaryState';
import { writeSnapshots } from './writeSnapshots';

export type { ArticleSnapshot };

/** The delete is hard: the returned snapshot is the only copy. Resolves to null when `id` does not exist. */
export function deleteArticle(database: Database, id: string): Promise<ArticleSnapshot | null> {
  return database.runTransaction(async (transaction) => {
    const article = await findArticleById(transaction, id);
    if (!article) return null;

    const extractedText = await findArticleText(transaction, id);
    await deleteArticleRow(transaction, id);
    return { ...article, extractedText };
  });
}

async function replaceDeletedCategory(transaction: Transaction, snapshot: ArticleSnapshot): Promise<ArticleSnapshot> {
  if (await findCategoryById(transaction, snapshot.categoryId)) return snapshot;
  const systemCategory = await getSystemCategory(transaction);
  return { ...snapshot, categoryId: systemCategory.id, categorySource: 'auto' };
}

/** When the URL has been saved again since the delete, the snapshot is merged into that article. */
export function restoreArticle(database: Database, snapshot: ArticleSnapshot): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const summaryState = resetInFlightState(snapshot.summaryState);
    const restored = await replaceDeletedCategory(transaction, { ...snapshot, summaryState });
    const [duplicate] = await findArticlesByUrls(transaction, [snapshot.url]);
    const merged = duplicate ? mergeSnapshots({ ...duplicate, extractedText: null }, restored) : restored;
    await writeSnapshots(transaction, [merged]);
  });
}
