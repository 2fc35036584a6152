import type { Category } from '../../db/model';
import { getCategoryKey } from './categoryName';

/** Ignores case and character width, and finds the system category by its name in any language. */
export function findCategoryByName(categories: Category[], name: string): Category | null {
  const key = getCategoryKey(name);
  return categories.find((category) => getCategoryKey(category.name) === key) ?? null;
}
