import type { Language } from '../../src/i18n/languages';
import type { ArticleSnapshot } from '../../src/services/articles/ArticleSnapshot';
import type { SampleArticle } from '../samples/SampleArticle';
import { SAMPLE_ARTICLES } from '../samples/sampleArticles';
import type { SampleCategoryKey } from '../samples/sampleCategories';

export type CategoryIds = Record<SampleCategoryKey, string>;

const HOUR_MS = 3_600_000;

/** These constants refer to an article's index in the library, newest first. */
const AGES_IN_HOURS = [2, 25, 29, 52, 77, 101, 122, 146, 220, 340, 560, 900];
const READ_INDEXES = [6, 8, 10];
const NOTE_INDEX = 0;
const DESKTOP_SUMMARY_INDEX = 2;

const NOTES: Record<Language, string> = {
  en: 'Use the cost figure in Friday’s grant draft.',
  ja: '二月の連休に行く。時刻表を先に調べておく。',
  'zh-Hans': '周五的报告里引用分选成本的数据。',
  'zh-Hant': '下次回臺南要早點去排隊。',
  ko: '금요일 기획 회의에서 구독 사례로 소개하기.',
};

/** Returns `article` as an unread article that was summarized on the device. */
export function createSnapshot(article: SampleArticle, categoryIds: CategoryIds, ageInHours: number): ArticleSnapshot {
  return {
    id: article.url.replace(/\W+/g, '-'),
    url: article.url,
    originalUrl: article.url,
    title: article.title,
    siteName: article.siteName,
    savedAt: Date.now() - ageInHours * HOUR_MS,
    readAt: null,
    categoryId: categoryIds[article.categoryKey],
    categorySource: 'auto',
    shortSummary: article.shortSummary,
    longSummary: null,
    summarySource: 'device',
    summaryState: 'done',
    failCount: 0,
    failureReason: null,
    excerpt: article.paragraphs[0],
    extractedText: article.paragraphs.join('\n\n'),
    readingMinutes: article.readingMinutes,
    note: '',
    tags: article.tagNames.map((name) => ({ name, source: 'auto' })),
  };
}

/** The articles in `language` are the newest. */
export function createSampleSnapshots(language: Language, categoryIds: CategoryIds): ArticleSnapshot[] {
  const articles = [
    ...SAMPLE_ARTICLES.filter((article) => article.language === language),
    ...SAMPLE_ARTICLES.filter((article) => article.language !== language),
  ];

  return articles.map((article, index) => {
    const snapshot = createSnapshot(article, categoryIds, AGES_IN_HOURS[index] ?? index * 100);
    if (READ_INDEXES.includes(index)) return { ...snapshot, readAt: snapshot.savedAt + HOUR_MS };
    if (index === NOTE_INDEX) return { ...snapshot, note: NOTES[language] };
    if (index === DESKTOP_SUMMARY_INDEX) {
      return { ...snapshot, longSummary: article.longSummary, summarySource: 'desktop' };
    }
    return snapshot;
  });
}
