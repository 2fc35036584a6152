import { selectCategories, updateCategoryOrder } from '../../db/categoryQueries';
import type { Database } from '../../db/createDatabase';

/** `orderedIds` may be stale: deleted categories are skipped, and unlisted ones follow in their current order. */
export function reorderCategories(database: Database, orderedIds: string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const categories = await selectCategories(transaction);
    const allIds = new Set([...orderedIds, ...categories.map((category) => category.id)]);
    await updateCategoryOrder(transaction, [...allIds]);
  });
}
