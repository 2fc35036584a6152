import {
  getSystemCategory,
  insertCategory,
  selectCategories,
  updateCategoryOrder,
  updateCategoryRow,
} from '../../db/categoryQueries';
import type { Transaction } from '../../db/createDatabase';
import type { Category } from '../../db/model';
import { getCategoryKey } from '../categories/categoryName';
import { extendCategoryOrder } from '../categories/extendCategoryOrder';

/** Maps a category id of the file to the id of the local category with the same name. */
export type CategoryIdResolver = (importedId: string) => string;

/** Returns the imported categories whose name no local category has, each name once. */
export function findMissingCategories(localCategories: Category[], importedCategories: Category[]): Category[] {
  const knownKeys = new Set(localCategories.map((category) => getCategoryKey(category.name)));
  const missingCategories: Category[] = [];
  for (const category of importedCategories) {
    const key = getCategoryKey(category.name);
    if (!knownKeys.has(key)) missingCategories.push(category);
    knownKeys.add(key);
  }
  return missingCategories;
}

function createIdResolver(localCategories: Category[], importedCategories: Category[]): CategoryIdResolver {
  const localIdsByKey = new Map(localCategories.map(({ id, name }) => [getCategoryKey(name), id]));
  const localIds = new Map(importedCategories.map(({ id, name }) => [id, localIdsByKey.get(getCategoryKey(name))]));
  return (importedId) => {
    const localId = localIds.get(importedId);
    if (localId === undefined) throw new RangeError(`categoryId ${importedId} is not in the backup's categories`);
    return localId;
  };
}

/** Adds the missing categories. Existing ones keep their icon, color and order. */
export async function importCategories(transaction: Transaction, categories: Category[]): Promise<CategoryIdResolver> {
  const localCategories = await selectCategories(transaction);
  const addedIds: string[] = [];
  for (const category of findMissingCategories(localCategories, categories)) {
    const { id } = await insertCategory(transaction, { ...category, nameKey: getCategoryKey(category.name) });
    addedIds.push(id);
  }
  const resolveCategoryId = createIdResolver(await selectCategories(transaction), categories);

  // A library with no categories of its own also takes the system category's icon, color and index from the file.
  const importedSystemCategory = categories.find((category) => category.isSystem);
  if (localCategories.length === 1 && importedSystemCategory) {
    const { id, name } = await getSystemCategory(transaction);
    await updateCategoryRow(transaction, id, { ...importedSystemCategory, name, nameKey: getCategoryKey(name) });
    await updateCategoryOrder(transaction, [...new Set(categories.map((category) => resolveCategoryId(category.id)))]);
  } else if (addedIds.length > 0) {
    await updateCategoryOrder(transaction, extendCategoryOrder(localCategories, addedIds));
  }
  return resolveCategoryId;
}
