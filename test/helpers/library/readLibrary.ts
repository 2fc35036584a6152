import type { Database } from '../../../src/db/createDatabase';
import type { Article } from '../../../src/db/model';
import { getArticleText } from '../../../src/services/articles/getArticle';
import { ALL_ARTICLES_FILTER, listArticles, type ArticleFilter } from '../../../src/services/articles/listArticles';
import { findCategoryByName } from '../../../src/services/categories/findCategoryByName';
import { listCategories } from '../../../src/services/categories/listCategories';
import { listTags } from '../../../src/services/tags/listTags';

const TAG_LIMIT = 1000;

export async function listAllArticles(database: Database, overrides: Partial<ArticleFilter> = {}): Promise<Article[]> {
  const filter = { ...ALL_ARTICLES_FILTER, ...overrides };
  let page = await listArticles(database, filter, null);
  const articles = page.articles;
  while (page.nextCursor) {
    page = await listArticles(database, filter, page.nextCursor);
    articles.push(...page.articles);
  }
  return articles;
}

export async function listArticleIds(database: Database, overrides: Partial<ArticleFilter> = {}): Promise<string[]> {
  return (await listAllArticles(database, overrides)).map((article) => article.id);
}

export async function listCategoryNames(database: Database): Promise<string[]> {
  return (await listCategories(database)).map((category) => category.name);
}

export async function listTagNames(database: Database): Promise<string[]> {
  return (await listTags(database, { limit: TAG_LIMIT })).map((tag) => tag.name);
}

export async function getCategoryId(database: Database, name: string): Promise<string> {
  const category = findCategoryByName(await listCategories(database), name);
  if (!category) throw new Error(`No category has the name "${name}"`);
  return category.id;
}

export async function getTagId(database: Database, name: string): Promise<string> {
  const tag = (await listTags(database, { limit: TAG_LIMIT })).find((candidate) => candidate.name === name);
  if (!tag) throw new Error(`No tag has the name "${name}"`);
  return tag.id;
}

/** Returns the whole library. Names replace category and tag ids, which differ between databases. */
export async function readLibrary(database: Database) {
  const categories = await listCategories(database);
  const tags = await listTags(database, { limit: TAG_LIMIT });
  const articles = (await listAllArticles(database)).map(async ({ categoryId, ...article }) => ({
    ...article,
    categoryName: categories.find((category) => category.id === categoryId)?.name,
    tags: article.tags.map(({ name, source }) => ({ name, source })),
    extractedText: (await getArticleText(database, article.id))?.text ?? null,
  }));
  return {
    categories: categories.map(({ name, icon, color, isSystem }) => ({ name, icon, color, isSystem })),
    tags: tags.map(({ name, articleCount }) => ({ name, articleCount })),
    articles: await Promise.all(articles),
  };
}
