import { countCjkCharacters } from './measureText';

const WORDS_PER_MINUTE = 230;
const CJK_CHARACTERS_PER_MINUTE = 500;
/** A run of characters below the CJK blocks, without whitespace. */
const WORD_PATTERN = /[^\s\u2E80-\uFFFF]+/g;

/** Returns whole minutes, at least 1. Chinese, Japanese and Korean count by character, other text by word. */
export function estimateReadingMinutes(text: string): number {
  const wordCount = text.match(WORD_PATTERN)?.length ?? 0;
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE + countCjkCharacters(text) / CJK_CHARACTERS_PER_MINUTE));
}
