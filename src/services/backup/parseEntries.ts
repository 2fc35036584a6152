import type { ZodType } from 'zod';
import { MAX_URL_LENGTH, type Category } from '../../db/model';
import { UNCATEGORIZED_NAMES } from '../../i18n/languages';
import { normalizeName } from '../../utils/normalizeName';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import type { ArticleSnapshot } from '../articles/ArticleSnapshot';
import { mergeSnapshots } from '../articles/mergeSnapshots';
import { normalizeUrl } from '../links/normalizeUrl';
import { convertEntryToSnapshot } from './articleConversion';
import { articleEntrySchema, categoryEntrySchema, tagEntrySchema } from './exportFormat';
import { UnsupportedFileError, type InvalidEntry } from './UnsupportedFileError';

const ARTICLES_PER_YIELD = 200;

type Collection = InvalidEntry['collection'];

function createEntryError(collection: Collection, index: number, field: string | null): UnsupportedFileError {
  return new UnsupportedFileError('invalidEntry', { collection, position: index + 1, field });
}

function parseEntry<Entry>(schema: ZodType<Entry>, value: unknown, collection: Collection, index: number): Entry {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createEntryError(collection, index, result.error.issues[0]?.path[0]?.toString() ?? null);
}

export function parseCategories(values: unknown[]): Category[] {
  const categoriesById = new Map<string, Category>();
  for (const [index, value] of values.entries()) {
    const entry = parseEntry(categoryEntrySchema, value, 'categories', index);
    if (categoriesById.has(entry.id)) throw createEntryError('categories', index, 'id');

    const name = entry.isSystem ? UNCATEGORIZED_NAMES.en : normalizeName(entry.name);
    categoriesById.set(entry.id, { ...entry, name });
  }
  return [...categoriesById.values()].sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Tags are created from the articles' tag names, so these entries are only validated. */
export function validateTags(values: unknown[]): void {
  values.forEach((value, index) => parseEntry(tagEntrySchema, value, 'tags', index));
}

function parseArticle(value: unknown, index: number): ArticleSnapshot {
  const entry = parseEntry(articleEntrySchema, value, 'articles', index);
  const url = normalizeUrl(entry.url);
  if (url === null) throw createEntryError('articles', index, 'url');

  const article = convertEntryToSnapshot(entry, url);
  // The limit applies to the link as shared: percent-encoding can make the normalized URL longer.
  if (article.originalUrl.length > MAX_URL_LENGTH) throw createEntryError('articles', index, 'url');
  return article;
}

function mergeDuplicates(first: ArticleSnapshot, second: ArticleSnapshot): ArticleSnapshot {
  return second.savedAt > first.savedAt ? mergeSnapshots(second, first) : mergeSnapshots(first, second);
}

/** Entries with the same normalized URL become one article. */
export async function parseArticles(values: unknown[], categories: Category[]): Promise<ArticleSnapshot[]> {
  const categoryIds = new Set(categories.map((category) => category.id));
  const urlsById = new Map<string, string>();
  const articlesByUrl = new Map<string, ArticleSnapshot>();

  for (const [index, value] of values.entries()) {
    const article = parseArticle(value, index);
    const { id, url, categoryId } = article;
    if (!categoryIds.has(categoryId)) throw createEntryError('articles', index, 'categoryId');
    if (urlsById.has(id) && urlsById.get(id) !== url) throw createEntryError('articles', index, 'id');

    const duplicate = articlesByUrl.get(url);
    articlesByUrl.set(url, duplicate ? mergeDuplicates(duplicate, article) : article);
    urlsById.set(id, url);
    if ((index + 1) % ARTICLES_PER_YIELD === 0) await yieldToEventLoop();
  }
  return [...articlesByUrl.values()];
}
