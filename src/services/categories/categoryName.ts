import { UNCATEGORIZED_NAMES } from '../../i18n/languages';
import { foldCase } from '../../utils/foldCase';
import { normalizeName } from '../../utils/normalizeName';

const SYSTEM_CATEGORY_KEY = foldCase(UNCATEGORIZED_NAMES.en);
const TRANSLATED_SYSTEM_KEYS = Object.values(UNCATEGORIZED_NAMES).map(foldCase);

/** Names with the same key are one category. The system category has one key in every language. */
export function getCategoryKey(name: string): string {
  const key = foldCase(normalizeName(name));
  return TRANSLATED_SYSTEM_KEYS.includes(key) ? SYSTEM_CATEGORY_KEY : key;
}

export function isSystemCategoryName(name: string): boolean {
  return getCategoryKey(name) === SYSTEM_CATEGORY_KEY;
}
