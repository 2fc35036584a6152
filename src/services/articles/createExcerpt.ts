import { collapseWhitespace, truncateText } from '../../utils/text';

const MAX_EXCERPT_LENGTH = 240;

/** Returns the opening lines of `text`, which a card shows until the article has a summary. */
export function createExcerpt(text: string): string {
  return truncateText(collapseWhitespace(text), MAX_EXCERPT_LENGTH);
}
