import type { Database } from '../../src/db/createDatabase';
import { deleteArticle } from '../../src/services/articles/deleteArticle';
import { ALL_ARTICLES_FILTER, countArticles, listArticles } from '../../src/services/articles/listArticles';
import { deleteCategory } from '../../src/services/categories/deleteCategory';
import { listCategories } from '../../src/services/categories/listCategories';

export async function clearLibrary(database: Database): Promise<void> {
  while ((await countArticles(database, ALL_ARTICLES_FILTER)) > 0) {
    const { articles } = await listArticles(database, ALL_ARTICLES_FILTER, null);
    for (const article of articles) await deleteArticle(database, article.id);
  }
  for (const category of await listCategories(database)) {
    if (!category.isSystem) await deleteCategory(database, category.id);
  }
}
