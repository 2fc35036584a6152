import { findArticlesByUrls, insertArticle, upsertArticles } from '../../db/articleQueries';
import { findCategoryById, getSystemCategory } from '../../db/categoryQueries';
import type { Database, Transaction } from '../../db/createDatabase';
import { MAX_URL_LENGTH, type Article, type Category } from '../../db/model';
import { reindexArticle } from '../../db/searchIndex';
import { normalizeTitle } from '../../utils/normalizeTitle';
import { normalizeUrl } from '../links/normalizeUrl';

export interface SaveArticleInput {
  url: string;
  title?: string | null;
  /** Null or absent selects "Auto". */
  categoryId?: string | null;
}

export interface SaveArticleResult {
  id: string;
  isDuplicate: boolean;
}

interface SavedLink extends Pick<Article, 'url' | 'originalUrl' | 'title' | 'savedAt'> {
  userCategory: Category | null;
}

async function insertLink(transaction: Transaction, { userCategory, ...fields }: SavedLink): Promise<string> {
  const category = userCategory ?? (await getSystemCategory(transaction));
  const categorySource = userCategory ? 'user' : 'auto';
  return insertArticle(transaction, { ...fields, categoryId: category.id, categorySource });
}

async function updateDuplicate(transaction: Transaction, duplicate: Article, link: SavedLink): Promise<string> {
  const article: Article = {
    ...duplicate,
    title: duplicate.title || link.title,
    savedAt: link.savedAt,
    readAt: null,
    ...(link.userCategory && { categoryId: link.userCategory.id, categorySource: 'user' }),
  };
  await upsertArticles(transaction, [article]);
  return article.id;
}

/** Resolves after the commit. A duplicate moves to the top of the unread list and keeps its note, tags and summary. */
export async function saveArticle(database: Database, input: SaveArticleInput): Promise<SaveArticleResult> {
  const originalUrl = input.url.trim();
  if (originalUrl.length > MAX_URL_LENGTH) {
    throw new RangeError(`url length ${originalUrl.length} exceeds MAX_URL_LENGTH (${MAX_URL_LENGTH})`);
  }
  const url = normalizeUrl(originalUrl);
  if (url === null) throw new TypeError(`url "${originalUrl}" is not an http or https URL`);

  return database.runTransaction(async (transaction) => {
    // A category that was deleted while the sheet was open falls back to "Auto".
    const userCategory = input.categoryId ? await findCategoryById(transaction, input.categoryId) : null;
    const link = { url, originalUrl, title: normalizeTitle(input.title) ?? '', savedAt: Date.now(), userCategory };
    const [duplicate] = await findArticlesByUrls(transaction, [url]);
    const id = duplicate ? await updateDuplicate(transaction, duplicate, link) : await insertLink(transaction, link);
    await reindexArticle(transaction, id);
    return { id, isDuplicate: duplicate !== undefined };
  });
}
