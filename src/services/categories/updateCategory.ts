import { selectCategories, updateCategoryRow } from '../../db/categoryQueries';
import type { Database } from '../../db/createDatabase';
import type { Category } from '../../db/model';
import { normalizeName } from '../../utils/normalizeName';
import { getCategoryKey } from './categoryName';
import { assertValidCategoryName } from './validateCategoryName';

export type CategoryChanges = Pick<Category, 'name' | 'icon' | 'color'>;

/** The system category keeps its name, which is translated for display. */
export function updateCategory(database: Database, id: string, changes: CategoryChanges): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const categories = await selectCategories(transaction);
    const category = categories.find((candidate) => candidate.id === id);
    if (!category) return;

    const otherCategories = categories.filter((other) => other !== category);
    if (!category.isSystem) assertValidCategoryName(changes.name, otherCategories);
    const name = category.isSystem ? category.name : normalizeName(changes.name);
    await updateCategoryRow(transaction, id, { ...changes, name, nameKey: getCategoryKey(name) });
  });
}
