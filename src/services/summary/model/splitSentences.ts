// A Latin full stop ends a sentence only before whitespace, which excludes decimals and host names.
const SENTENCE_END_PATTERN = /[。！？]+[」』）”’]*\s*|[.!?]["'”’)]*\s+|\n\s*/g;
const ABBREVIATION_PATTERN = /(?:^|[\s.(])(?:[A-Za-z]|Mrs?|Ms|Dr|Prof|St|Jr|Sr|Inc|Ltd|vs)\. $/;

/** Each sentence keeps its trailing whitespace, so the result concatenates to `text`. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const sentence = text.slice(startIndex, endIndex);
    if (ABBREVIATION_PATTERN.test(sentence)) continue;
    sentences.push(sentence);
    startIndex = endIndex;
  }
  if (startIndex < text.length) sentences.push(text.slice(startIndex));
  return sentences;
}
