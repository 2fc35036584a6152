import { splitSentences } from './splitSentences';

const LATIN_CHARACTERS_PER_TOKEN = 3.5;
const LATIN_TEXT_PATTERN = /[A-Za-z ]+/g;

/** Counts one token for every code unit but Latin letters and spaces. Fractional, so estimates can be summed. */
export function estimateTokenCount(text: string): number {
  const otherCharacterCount = text.replace(LATIN_TEXT_PATTERN, '').length;
  return otherCharacterCount + (text.length - otherCharacterCount) / LATIN_CHARACTERS_PER_TOKEN;
}

/** Returns the leading `names` that fit `tokenLimit` as a JSON array. */
export function limitNames(names: string[], tokenLimit: number): string[] {
  let tokenCount = 0;
  return names.filter((name) => {
    tokenCount += estimateTokenCount(`"${name}",`);
    return tokenCount <= tokenLimit;
  });
}

/** Sentences; a sentence over `tokenLimit` is split into code points. */
function splitIntoSegments(text: string, tokenLimit: number): string[] {
  return splitSentences(text).flatMap((sentence) =>
    estimateTokenCount(sentence) > tokenLimit ? Array.from(sentence) : sentence,
  );
}

/** Closes a chunk when it reaches `targetTokenCount`, or before it would exceed `tokenLimit`. */
function packChunks(text: string, targetTokenCount: number, tokenLimit: number): string[] {
  const chunks: string[] = [];
  let chunk = '';
  let chunkTokenCount = 0;
  for (const segment of splitIntoSegments(text, tokenLimit)) {
    const segmentTokenCount = estimateTokenCount(segment);
    if (chunkTokenCount >= targetTokenCount || chunkTokenCount + segmentTokenCount > tokenLimit) {
      chunks.push(chunk);
      chunk = '';
      chunkTokenCount = 0;
    }
    chunk += segment;
    chunkTokenCount += segmentTokenCount;
  }
  return [...chunks, chunk];
}

/** Splits `text` at sentence ends into chunks of similar size, each within `tokenLimit`. */
export function splitIntoChunks(text: string, tokenLimit: number): string[] {
  const tokenCount = estimateTokenCount(text);
  return packChunks(text, tokenCount / Math.ceil(tokenCount / tokenLimit), tokenLimit);
}

export function truncateToTokenLimit(text: string, tokenLimit: number): string {
  return packChunks(text, tokenLimit, tokenLimit)[0] ?? '';
}
