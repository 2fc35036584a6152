import { foldCase } from '../../utils/foldCase';
import { normalizeName } from '../../utils/normalizeName';

const HASH_PREFIX_PATTERN = /^[#＃\s]+/;
const SEPARATOR_PATTERN = /[\s_・·\p{Pd}]/gu;

/** Returns the name as it is stored and displayed. */
export function normalizeTagName(name: string): string {
  return normalizeName(name).replace(HASH_PREFIX_PATTERN, '');
}

/** Names with the same key are one tag. Symbols other than separators count, so C, C++ and C# stay distinct. */
export function getTagKey(name: string): string {
  return foldCase(normalizeTagName(name)).replace(SEPARATOR_PATTERN, '');
}
