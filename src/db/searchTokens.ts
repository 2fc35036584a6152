const CJK_CHARACTER = '[\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー〆]';
const CJK_RUN_PATTERN = new RegExp(`(${CJK_CHARACTER}+)`, 'u');

/** A word, with the suffix that distinguishes C++ and C# from C, or a single pictograph. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:[+#]+(?!\p{L}))?|\p{So}/gu;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** An empty phrase matches no row. */
const EMPTY_PHRASE = '""';

interface SearchTerms {
  words: string[];
  cjkRuns: string[];
}

function extractTerms(text: string): SearchTerms {
  const normalizedText = text.normalize('NFKD').toLowerCase().replace(DIACRITIC_PATTERN, '').normalize('NFC');
  // Splitting on a capture group puts the CJK runs at the odd indexes.
  const segments = normalizedText.split(CJK_RUN_PATTERN);
  const otherSegments = segments.filter((_, index) => index % 2 === 0);
  return {
    words: otherSegments.join(' ').match(WORD_PATTERN) ?? [],
    cjkRuns: segments.filter((_, index) => index % 2 === 1),
  };
}

/**
 * CJK text has no word separators, so each character starts a token of two: 東京都 gives 東京, 京都 and 都.
 * The last token has one character, which keeps a phrase from matching across two runs.
 */
function splitIntoBigrams(cjkRun: string): string[] {
  const characters = Array.from(cjkRun);
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

function buildPrefixQuery(prefix: string): string {
  return `"${prefix}"*`;
}

function buildCjkQuery(cjkRun: string): string {
  const bigrams = splitIntoBigrams(cjkRun).slice(0, -1);
  return bigrams.length > 0 ? `"${bigrams.join(' ')}"` : buildPrefixQuery(cjkRun);
}

export function buildIndexTokens(fields: string[]): string {
  const { words, cjkRuns } = extractTerms(fields.join('\n'));
  return [...words, ...cjkRuns.map((run) => splitIntoBigrams(run).join(' '))].join(' ');
}

/** Builds an FTS5 query that requires every term. Terms contain no quotation marks, so `keyword` stays text. */
export function buildMatchQuery(keyword: string): string {
  const { words, cjkRuns } = extractTerms(keyword);
  const queries = new Set([...words.map(buildPrefixQuery), ...cjkRuns.map(buildCjkQuery)]);
  return [...queries].join(' ') || EMPTY_PHRASE;
}
