import { insertCategory, selectCategories, updateCategoryOrder } from '../../db/categoryQueries';
import type { Database } from '../../db/createDatabase';
import type { Category } from '../../db/model';
import { DEFAULT_CATEGORY_COLOR, DEFAULT_CATEGORY_ICON } from '../../theme/categoryStyles';
import { normalizeName } from '../../utils/normalizeName';
import { getCategoryKey } from './categoryName';
import { extendCategoryOrder } from './extendCategoryOrder';
import { assertValidCategoryName } from './validateCategoryName';

export interface NewCategory {
  name: string;
  icon?: string;
  color?: string;
}

export function createCategory(
  database: Database,
  { name, icon = DEFAULT_CATEGORY_ICON, color = DEFAULT_CATEGORY_COLOR }: NewCategory,
): Promise<Category> {
  return database.runTransaction(async (transaction) => {
    const categories = await selectCategories(transaction);
    assertValidCategoryName(name, categories);

    const fields = { name: normalizeName(name), nameKey: getCategoryKey(name), icon, color };
    const category = await insertCategory(transaction, fields);
    const orderedIds = extendCategoryOrder(categories, [category.id]);
    await updateCategoryOrder(transaction, orderedIds);
    return { ...category, sortOrder: orderedIds.indexOf(category.id) };
  });
}
