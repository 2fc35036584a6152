import { MAX_CATEGORY_NAME_LENGTH, type Category } from '../../db/model';
import { normalizeName } from '../../utils/normalizeName';
import { countCodePoints } from '../../utils/text';
import { isSystemCategoryName } from './categoryName';
import { findCategoryByName } from './findCategoryByName';

export type CategoryNameValidation = 'valid' | 'empty' | 'tooLong' | 'duplicate';

export function validateCategoryName(name: string, otherCategories: Category[]): CategoryNameValidation {
  const length = countCodePoints(normalizeName(name));
  if (length === 0) return 'empty';
  if (length > MAX_CATEGORY_NAME_LENGTH) return 'tooLong';
  return isSystemCategoryName(name) || findCategoryByName(otherCategories, name) ? 'duplicate' : 'valid';
}

export function assertValidCategoryName(name: string, otherCategories: Category[]): void {
  const validation = validateCategoryName(name, otherCategories);
  if (validation !== 'valid') throw new RangeError(`Category name "${name}" is invalid: ${validation}`);
}
