/** Kana, Han and Hangul syllables. */
const CJK_RUN_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]+/g;
const CJK_CHARACTER_WEIGHT = 2.5;

export function countCjkCharacters(text: string): number {
  return text.length - text.replace(CJK_RUN_PATTERN, '').length;
}

/** Returns the weight of `text`: its length in Latin letters, so that one threshold serves every language. */
export function measureText(text: string): number {
  return text.length + countCjkCharacters(text) * (CJK_CHARACTER_WEIGHT - 1);
}
