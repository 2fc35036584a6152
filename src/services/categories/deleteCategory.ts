import { deleteCategoryRow, findCategoryById, moveArticlesToSystemCategory } from '../../db/categoryQueries';
import type { Database } from '../../db/createDatabase';

/** The articles move to the system category as `auto`: the user did not pick it, so they can be sorted again. */
export function deleteCategory(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const category = await findCategoryById(transaction, id);
    if (category?.isSystem) throw new RangeError(`Category ${id} is the system category and cannot be deleted`);

    await moveArticlesToSystemCategory(transaction, id);
    await deleteCategoryRow(transaction, id);
  });
}
