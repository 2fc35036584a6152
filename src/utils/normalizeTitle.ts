import { collapseWhitespace, truncateText } from './text';

const MAX_TITLE_LENGTH = 300;

/** Returns `text` as one line of at most MAX_TITLE_LENGTH code units, or null when it is blank. */
export function normalizeTitle(text: string | null | undefined): string | null {
  return truncateText(collapseWhitespace(text ?? ''), MAX_TITLE_LENGTH) || null;
}
