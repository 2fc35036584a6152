import { selectCategories } from '../../db/categoryQueries';
import { findSavedTimes } from '../../db/mergeQueries';
import type { SqlReader } from '../../db/SqlConnection';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { findMissingCategories } from './importCategories';
import type { LibraryBackup } from './LibraryBackup';
import { selectMergeAction } from './selectMergeAction';

const LOOKUP_BATCH_SIZE = 2000;

export interface ImportCounts {
  addedArticleCount: number;
  updatedArticleCount: number;
  unchangedArticleCount: number;
  addedCategoryCount: number;
}

/** Returns what importLibrary would change, without writing. */
export async function previewImport(database: SqlReader, backup: LibraryBackup): Promise<ImportCounts> {
  const actionCounts = { add: 0, update: 0, keep: 0 };
  for (const batch of splitIntoBatches(backup.articles, LOOKUP_BATCH_SIZE)) {
    const urls = batch.map((article) => article.url);
    const savedTimes = await findSavedTimes(database, urls);
    for (const { url, savedAt } of batch) actionCounts[selectMergeAction(savedAt, savedTimes.get(url))] += 1;
  }
  return {
    addedArticleCount: actionCounts.add,
    updatedArticleCount: actionCounts.update,
    unchangedArticleCount: actionCounts.keep,
    addedCategoryCount: findMissingCategories(await selectCategories(database), backup.categories).length,
  };
}
