import type { Article } from '../../db/model';
import { getDisplayHost, getDisplayUrl } from '../links/formatUrl';

export function getDisplayTitle(article: Article): string {
  return article.title || getDisplayUrl(article.url);
}

export function getDisplaySiteName(article: Article): string {
  return article.siteName ?? getDisplayHost(article.url);
}
