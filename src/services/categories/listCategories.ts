import { selectCategories, selectCategoryCounts } from '../../db/categoryQueries';
import type { Category } from '../../db/model';
import type { SqlReader } from '../../db/SqlConnection';

/** Returns the categories by sortOrder. */
export function listCategories(database: SqlReader): Promise<Category[]> {
  return selectCategories(database);
}

/** Returns the article count by category id, including zero counts. */
export async function countArticlesByCategory(database: SqlReader): Promise<Record<string, number>> {
  const rows = await selectCategoryCounts(database);
  return Object.fromEntries(rows.map((row) => [row.id, row.articleCount]));
}
