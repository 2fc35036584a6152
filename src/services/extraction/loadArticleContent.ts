import { MAX_TEXT_LENGTH } from '../../db/model';
import type { FetchFunction } from '../../platform/Dependencies';
import { truncateText } from '../../utils/text';
import { getDisplayHost } from '../links/formatUrl';
import { estimateReadingMinutes } from './estimateReadingMinutes';
import { extractArticle } from './extractArticle';
import { fetchPage } from './fetchPage';
import { getFileName } from './getFileName';
import { PageError } from './PageError';

/** Requests after the first one, for meta refreshes and frames together. */
const MAX_FOLLOW_UP_REQUESTS = 2;

export interface ArticleContent {
  title: string | null;
  siteName: string;
  /** Never empty, at most MAX_TEXT_LENGTH code units, with a blank line between paragraphs. */
  text: string;
  /** Computed from the untruncated text. */
  readingMinutes: number;
}

async function loadPage(fetch: FetchFunction, url: string, remainingRequestCount: number): Promise<ArticleContent> {
  const page = await fetchPage(fetch, url);
  const article = await extractArticle(page).catch((error: unknown) => {
    throw new PageError('noReadableText', { cause: error });
  });

  if (article.contentUrl && remainingRequestCount > 0) {
    return loadPage(fetch, article.contentUrl, remainingRequestCount - 1);
  }
  if (article.failureReason) {
    const fileName = article.failureReason === 'notArticle' ? getFileName(page.url, null) : null;
    throw new PageError(article.failureReason, { fileName });
  }
  return {
    title: article.title,
    siteName: article.siteName ?? getDisplayHost(page.url),
    text: truncateText(article.text, MAX_TEXT_LENGTH),
    readingMinutes: estimateReadingMinutes(article.text),
  };
}

/** Fetches `url` and extracts its article, following a meta refresh or a frame. Rejects with PageError only. */
export function loadArticleContent(fetch: FetchFunction, url: string): Promise<ArticleContent> {
  return loadPage(fetch, url, MAX_FOLLOW_UP_REQUESTS);
}
