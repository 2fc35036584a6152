import { BATTERY_ARTICLE, NIGHT_MARKET_ARTICLE } from './articles/chineseArticles';
import {
  DOUGH_ARTICLE,
  MEMO_ARTICLE,
  NIGHT_TRAIN_ARTICLE,
  SEAGRASS_ARTICLE,
  SMALL_MODELS_ARTICLE,
  SQLITE_ARTICLE,
  STREET_TREES_ARTICLE,
} from './articles/englishArticles';
import { DASHI_ARTICLE, SETOUCHI_ARTICLE } from './articles/japaneseArticles';
import { BOOKSHOP_ARTICLE } from './articles/koreanArticles';
import type { SampleArticle } from './SampleArticle';

export const SAMPLE_ARTICLES: SampleArticle[] = [
  SEAGRASS_ARTICLE,
  MEMO_ARTICLE,
  SQLITE_ARTICLE,
  DOUGH_ARTICLE,
  NIGHT_TRAIN_ARTICLE,
  SMALL_MODELS_ARTICLE,
  STREET_TREES_ARTICLE,
  SETOUCHI_ARTICLE,
  DASHI_ARTICLE,
  BATTERY_ARTICLE,
  NIGHT_MARKET_ARTICLE,
  BOOKSHOP_ARTICLE,
];

/** Matches the extracted page text, and the title with its summary that category sorting sends. */
export function findSampleArticleByText(text: string): SampleArticle | undefined {
  return (
    SAMPLE_ARTICLES.find((article) => text.includes(article.paragraphs[0])) ??
    SAMPLE_ARTICLES.find((article) => text.includes(article.title))
  );
}
