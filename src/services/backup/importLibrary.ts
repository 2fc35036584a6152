import { findArticlesByUrls } from '../../db/articleQueries';
import type { Database, Transaction } from '../../db/createDatabase';
import { generateReplacementIds } from '../../db/mergeQueries';
import type { Article } from '../../db/model';
import { deleteTagLinks, type TagLinkKey } from '../../db/tagQueries';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { ArticleSnapshot } from '../articles/ArticleSnapshot';
import { mergeSnapshots } from '../articles/mergeSnapshots';
import { writeSnapshots } from '../articles/writeSnapshots';
import { getTagKey } from '../tags/tagName';
import { importCategories } from './importCategories';
import type { LibraryBackup } from './LibraryBackup';
import { previewImport, type ImportCounts } from './previewImport';
import { selectMergeAction } from './selectMergeAction';

const IMPORT_BATCH_SIZE = 200;

function findReplacedTagLinks(localArticle: Article, merged: ArticleSnapshot): TagLinkKey[] {
  const mergedKeys = merged.tags.map((tag) => getTagKey(tag.name));
  return localArticle.tags
    .filter((tag) => !mergedKeys.includes(getTagKey(tag.name)))
    .map((tag) => ({ articleId: localArticle.id, tagId: tag.id }));
}

async function importArticles(transaction: Transaction, articles: ArticleSnapshot[]): Promise<void> {
  const urls = articles.map((article) => article.url);
  const ids = articles.map((article) => article.id);
  const localArticles = await findArticlesByUrls(transaction, urls);
  const localArticlesByUrl = new Map(localArticles.map((article) => [article.url, article]));
  const replacementIds = await generateReplacementIds(transaction, ids);

  const snapshots: ArticleSnapshot[] = [];
  const replacedTagLinks: TagLinkKey[] = [];
  for (const article of articles) {
    const localArticle = localArticlesByUrl.get(article.url);
    if (!localArticle) {
      snapshots.push({ ...article, id: replacementIds.get(article.id) ?? article.id });
    } else if (selectMergeAction(article.savedAt, localArticle.savedAt) === 'update') {
      // The local text is not read, because writeSnapshots never replaces it.
      const merged = mergeSnapshots(article, { ...localArticle, extractedText: null });
      snapshots.push({ ...merged, id: localArticle.id });
      replacedTagLinks.push(...findReplacedTagLinks(localArticle, merged));
    }
  }
  await deleteTagLinks(transaction, replacedTagLinks);
  await writeSnapshots(transaction, snapshots);
}

/** Merges `backup` into the library in one transaction. `onProgress` receives a fraction between 0 and 1. */
export function importLibrary(
  database: Database,
  backup: LibraryBackup,
  onProgress: (fraction: number) => void,
): Promise<ImportCounts> {
  return database.runTransaction(async (transaction) => {
    const counts = await previewImport(transaction, backup);
    const resolveCategoryId = await importCategories(transaction, backup.categories);

    // An export is newest first. Inserting in reverse keeps the order of articles with equal savedAt.
    const batches = splitIntoBatches([...backup.articles].reverse(), IMPORT_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      const articles = batch.map((article) => ({ ...article, categoryId: resolveCategoryId(article.categoryId) }));
      await importArticles(transaction, articles);
      onProgress((index + 1) / batches.length);
    }
    return counts;
  });
}
