import type { Category } from '../../db/model';

/** Returns the ids of `categories` followed by `newIds`. A system category that is last stays last. */
export function extendCategoryOrder(categories: Category[], newIds: string[]): string[] {
  const ids = categories.map((category) => category.id);
  const insertionIndex = categories.at(-1)?.isSystem ? ids.length - 1 : ids.length;
  return [...ids.slice(0, insertionIndex), ...newIds, ...ids.slice(insertionIndex)];
}
