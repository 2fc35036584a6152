import { MAX_SHORT_SUMMARY_LENGTH } from '../../../db/model';
import { collapseWhitespace, truncateText } from '../../../utils/text';
import { splitSentences } from './splitSentences';

const ELLIPSIS = '…';
// The length bound keeps Chinese and Japanese text, where one space can be followed by a whole sentence.
const PARTIAL_WORD_PATTERN = /[,;:]? \S{0,20}$/;

/** Returns the whole sentences that fit MAX_SHORT_SUMMARY_LENGTH, or the start of the first one with an ellipsis. */
export function truncateSummary(text: string): string {
  const summary = collapseWhitespace(text);
  if (summary.length <= MAX_SHORT_SUMMARY_LENGTH) return summary;

  let wholeSentences = '';
  for (const sentence of splitSentences(summary)) {
    if ((wholeSentences + sentence).trimEnd().length > MAX_SHORT_SUMMARY_LENGTH) break;
    wholeSentences += sentence;
  }
  if (wholeSentences) return wholeSentences.trimEnd();

  const prefix = truncateText(summary, MAX_SHORT_SUMMARY_LENGTH - ELLIPSIS.length);
  return prefix.replace(PARTIAL_WORD_PATTERN, '') + ELLIPSIS;
}
