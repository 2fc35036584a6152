import { countCjkCharacters } from './measureText';

const WORDS_PER_MINUTE = 230;
const CJK_CHARACTERS_PER_MINUTE = 500;
/** A letter or digit below the CJK blocks, and what follows it up to whitespace or a CJK character. */
const WORD_PATTERN = /[\w\u00C0-\u1FFF][^\s\u2E80-\uFFFF]*/g;

/** Returns whole minutes, at least 1. Chinese, Japanese and Korean count by character, other text by word. */
export function estimateReadingMinutes(text: string): number {
  const wordCount = text.match(WORD_PATTERN)?.length ?? 0;
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE + countCjkCharacters(text) / CJK_CHARACTERS_PER_MINUTE));
}
