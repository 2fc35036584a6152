const CJK_CHARACTER = '[\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー〆]';
const CJK_RUN_PATTERN = new RegExp(`(${CJK_CHARACTER}+)`, 'u');

/** A word, with the suffix that distinguishes C++ and C# from C, or a single pictograph. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:[+#]+(?!\p{L}))?|\p{So}/gu;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** A private-use character that no query contains. It ends each CJK run, so a phrase cannot span two runs. */
const BOUNDARY_TOKEN = '\ue000';

/** An empty phrase matches no row. */
const EMPTY_PHRASE = '""';

interface SearchTerms {
  words: string[];
  /** Each is one run of CJK characters, separated by spaces. */
  phrases: string[];
}

function extractTerms(text: string): SearchTerms {
  const normalizedText = text.normalize('NFKD').toLowerCase().replace(DIACRITIC_PATTERN, '').normalize('NFC');
  // Splitting on a capture group puts the CJK runs at the odd indexes.
  const segments = normalizedText.split(CJK_RUN_PATTERN);
  const cjkRuns = segments.filter((_, index) => index % 2 === 1);
  const otherSegments = segments.filter((_, index) => index % 2 === 0);
  return {
    words: otherSegments.join(' ').match(WORD_PATTERN) ?? [],
    phrases: cjkRuns.map((run) => Array.from(run).join(' ')),
  };
}

export function buildIndexTokens(fields: string[]): string {
  const { words, phrases } = extractTerms(fields.join('\n'));
  return [...words, ...phrases.map((phrase) => `${phrase} ${BOUNDARY_TOKEN}`)].join(' ');
}

/** Builds an FTS5 query that requires every term. Terms contain no quotation marks, so `keyword` stays text. */
export function buildMatchQuery(keyword: string): string {
  const { words, phrases } = extractTerms(keyword);
  const terms = new Set([...words.map((word) => `"${word}"*`), ...phrases.map((phrase) => `"${phrase}"`)]);
  return [...terms].join(' ') || EMPTY_PHRASE;
}
