import type { LongSummaryResult } from '../../src/services/summary/LocalSummarizer';
import { truncateSummary } from '../../src/services/summary/model/truncateSummary';
import { collapseWhitespace } from '../../src/utils/text';
import { findSampleArticleByText } from '../samples/sampleArticles';
import { SAMPLE_CATEGORIES } from '../samples/sampleCategories';

const OPENING_PARAGRAPH_COUNT = 3;

/** Returns the written result for a sample article, and the opening sentences of any other `text`. */
export function createCannedSummary(text: string, categoryNames: string[]): LongSummaryResult {
  const article = findSampleArticleByText(text);
  if (!article) {
    return {
      shortSummary: truncateSummary(collapseWhitespace(text)),
      paragraphs: text.split('\n\n').slice(0, OPENING_PARAGRAPH_COUNT),
      categoryName: null,
      tagNames: [],
    };
  }

  const translatedNames = Object.values(SAMPLE_CATEGORIES[article.categoryKey].names);
  return {
    shortSummary: article.shortSummary,
    paragraphs: article.longSummary,
    categoryName: categoryNames.find((name) => translatedNames.includes(name)) ?? null,
    tagNames: article.tagNames,
  };
}
