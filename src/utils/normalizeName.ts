import { collapseWhitespace } from './text';

/** Control characters and lone surrogates, which SQLite would not return unchanged. */
const UNSTORABLE_PATTERN = /[\p{Cc}\p{Cs}]/gu;

/** Returns a category or tag name as it is stored and displayed. */
export function normalizeName(name: string): string {
  return collapseWhitespace(name.replace(UNSTORABLE_PATTERN, ' ').normalize('NFC'));
}
