import type { Article } from '../../db/model';
import type { ArticleSnapshot } from '../articles/ArticleSnapshot';
import { createExcerpt } from '../articles/createExcerpt';
import { resetInFlightState } from '../articles/summaryState';
import { normalizeUrl } from '../links/normalizeUrl';
import type { ArticleEntry, ExportedArticle } from './exportFormat';

export function convertArticleToEntry(article: Article, extractedText: string | null): ExportedArticle {
  return {
    ...article,
    savedAt: new Date(article.savedAt).toISOString(),
    readAt: article.readAt === null ? null : new Date(article.readAt).toISOString(),
    tags: article.tags.map((tag) => tag.name),
    autoTags: article.tags.filter((tag) => tag.source === 'auto').map((tag) => tag.name),
    extractedText,
  };
}

/** The browser opens originalUrl while screens show `url`, so it is used only when both are the same page. */
function selectOriginalUrl(entry: ArticleEntry, url: string): string {
  const { originalUrl } = entry;
  return originalUrl && (originalUrl === url || normalizeUrl(originalUrl) === url) ? originalUrl : entry.url;
}

/** `url` is the normalized form of `entry.url`. */
export function convertEntryToSnapshot(entry: ArticleEntry, url: string): ArticleSnapshot {
  const { tags, autoTags, ...fields } = entry;
  const shortSummary = entry.shortSummary || null;
  const longSummary = entry.longSummary?.length ? entry.longSummary : null;
  const isSummaryMissing = entry.summaryState === 'done' && !shortSummary && !longSummary;
  return {
    ...fields,
    url,
    originalUrl: selectOriginalUrl(entry, url),
    siteName: entry.siteName || null,
    readAt: entry.readAt ?? null,
    shortSummary,
    longSummary,
    summarySource: entry.summarySource ?? null,
    summaryState: isSummaryMissing ? 'pending' : resetInFlightState(entry.summaryState),
    failureReason: entry.failureReason ?? null,
    extractedText: entry.extractedText || null,
    excerpt: entry.excerpt || createExcerpt(entry.extractedText ?? '') || null,
    readingMinutes: entry.readingMinutes ?? null,
    tags: (tags ?? []).map((name) => ({ name, source: autoTags?.includes(name) ? 'auto' : 'user' })),
  };
}
