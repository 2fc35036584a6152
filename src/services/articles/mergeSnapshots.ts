import type { ArticleSnapshot } from './ArticleSnapshot';
import { isInFlight } from './summaryState';

const NOTE_SEPARATOR = '\n\n';

function containsLines(text: string, lines: string): boolean {
  return `\n${text.trim()}\n`.includes(`\n${lines.trim()}\n`);
}

function mergeNotes(newerNote: string, olderNote: string): string {
  // Without the containment check, a note would grow on each transfer between two devices.
  if (!olderNote.trim() || containsLines(newerNote, olderNote)) return newerNote;
  return newerNote.trim() ? newerNote + NOTE_SEPARATOR + olderNote : olderNote;
}

/** A summary that exists, or is being made, is replaced only by another summary. */
function selectSummaryVersion(newer: ArticleSnapshot, older: ArticleSnapshot): ArticleSnapshot {
  if (newer.summaryState === 'done') return newer;
  return older.summaryState === 'done' || isInFlight(older.summaryState) ? older : newer;
}

/** Merges two versions of one URL. `newer` wins, except for the user's entries in `older` and what `newer` lacks. */
export function mergeSnapshots(newer: ArticleSnapshot, older: ArticleSnapshot): ArticleSnapshot {
  const summaryVersion = selectSummaryVersion(newer, older);
  const keepsOlderCategory = older.categorySource === 'user' || summaryVersion === older;
  const categoryVersion = newer.categorySource === 'auto' && keepsOlderCategory ? older : newer;
  const keptTags = older.tags.filter((tag) => tag.source === 'user' || summaryVersion === older);
  return {
    ...newer,
    title: newer.title || older.title,
    siteName: newer.siteName ?? older.siteName,
    categoryId: categoryVersion.categoryId,
    categorySource: categoryVersion.categorySource,
    shortSummary: summaryVersion.shortSummary,
    longSummary: summaryVersion.longSummary,
    summarySource: summaryVersion.summarySource,
    summaryState: summaryVersion.summaryState,
    failCount: summaryVersion.failCount,
    failureReason: summaryVersion.failureReason,
    extractedText: older.extractedText ?? newer.extractedText,
    excerpt: older.excerpt ?? newer.excerpt,
    readingMinutes: older.readingMinutes ?? newer.readingMinutes,
    note: mergeNotes(newer.note, older.note),
    tags: [...newer.tags, ...keptTags],
  };
}
