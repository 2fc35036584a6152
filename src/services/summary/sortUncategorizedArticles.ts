import { findArticleById } from '../../db/articleQueries';
import type { Database } from '../../db/createDatabase';
import { assignAutoCategory, selectSortableCount, selectSortableIds } from '../../db/summaryQueries';
import type { Language } from '../../i18n/languages';
import { isModelFailureReason } from './isModelFailureReason';
import { SummarizerError, type LocalSummarizer } from './LocalSummarizer';
import { findResultCategory, getModelVocabulary, listUserCategories } from './modelVocabulary';

export interface SortOptions {
  database: Database;
  summarizer: LocalSummarizer;
  language: Language;
  /** Stops the sorting after the article in progress. */
  signal: AbortSignal;
  onProgress: (processedCount: number, totalCount: number) => void;
}

/** Returns 0 while there is no category to sort into. */
export async function countSortableArticles(database: Database): Promise<number> {
  const categories = await listUserCategories(database);
  return categories.length === 0 ? 0 : selectSortableCount(database);
}

/** Resolves to whether the article has moved. */
async function sortArticle({ database, summarizer, language }: SortOptions, articleId: string): Promise<boolean> {
  const article = await findArticleById(database, articleId);
  if (article?.categorySource !== 'auto') return false;

  const { categoryNames, existingTagNames } = await getModelVocabulary(database);
  if (categoryNames.length === 0) return false;

  try {
    const text = [article.title, article.shortSummary].filter(Boolean).join('\n\n');
    const result = await summarizer.summarizeText(text, categoryNames, language, existingTagNames);
    return await database.runTransaction(async (transaction) => {
      const category = await findResultCategory(transaction, result);
      return category !== null && assignAutoCategory(transaction, articleId, category.id);
    });
  } catch (error) {
    if (error instanceof SummarizerError && isModelFailureReason(error.reason)) return false;
    throw error;
  }
}

/**
 * Changes only categories. An article that the model fails on stays where it is.
 * Rejects with SummarizerError when the model is rate-limited or unavailable; earlier moves are kept.
 */
export async function sortUncategorizedArticles(options: SortOptions): Promise<{ movedCount: number }> {
  const articleIds = await selectSortableIds(options.database);
  let movedCount = 0;
  options.onProgress(0, articleIds.length);
  for (const [index, articleId] of articleIds.entries()) {
    if (options.signal.aborted) break;
    if (await sortArticle(options, articleId)) movedCount++;
    options.onProgress(index + 1, articleIds.length);
  }
  return { movedCount };
}
