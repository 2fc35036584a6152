import { z } from 'zod';

import { collapseWhitespace } from '../../../utils/text';
import type { LongSummaryResult } from '../LocalSummarizer';
import { GenerationError } from './generateContent';
import { isRefusal } from './isRefusal';
import { PARAGRAPH_COUNT, type OutputMode, type SummaryOptions } from './prompts';
import { splitSentences } from './splitSentences';
import { truncateSummary } from './truncateSummary';

const textSchema = z.string().trim().min(1);
const notesSchema = z.object({ notes: textSchema });
const summarySchema = z.object({
  summary: textSchema,
  paragraphs: z.array(z.string()).default([]),
  category: z.string().optional(),
  tags: z.array(z.string()).default([]),
});

type SummaryOutput = z.infer<typeof summarySchema>;

function assertNoRefusal(text: string): void {
  if (isRefusal(text)) throw new GenerationError('refusal');
}

function parsePlainTextSummary(content: string): SummaryOutput {
  return { summary: textSchema.parse(content), paragraphs: content.split('\n'), tags: [] };
}

function removeBlankItems(items: string[]): string[] {
  return items.map(collapseWhitespace).filter((item) => item !== '');
}

/** Regroups the sentences when their paragraph count is outside PARAGRAPH_COUNT, which plain text cannot enforce. */
function normalizeParagraphs(rawParagraphs: string[]): string[] {
  const paragraphs = removeBlankItems(rawParagraphs);
  if (paragraphs.length === 0) throw new RangeError('Model output has no paragraphs');

  const paragraphCount = Math.min(Math.max(paragraphs.length, PARAGRAPH_COUNT.minimum), PARAGRAPH_COUNT.maximum);
  if (paragraphCount === paragraphs.length) return paragraphs;

  const sentences = splitSentences(paragraphs.join('\n'));
  const getStartIndex = (index: number) => Math.ceil((index * sentences.length) / paragraphCount);
  return removeBlankItems(
    Array.from({ length: paragraphCount }, (_, index) =>
      sentences.slice(getStartIndex(index), getStartIndex(index + 1)).join(''),
    ),
  );
}

export function parseNotes(content: string, mode: OutputMode): string {
  const notes = mode === 'guided' ? notesSchema.parse(JSON.parse(content)).notes : textSchema.parse(content);
  assertNoRefusal(notes);
  return notes;
}

export function parseSummary(content: string, options: SummaryOptions, mode: OutputMode): LongSummaryResult {
  const output = mode === 'guided' ? summarySchema.parse(JSON.parse(content)) : parsePlainTextSummary(content);
  assertNoRefusal(output.summary);
  return {
    shortSummary: truncateSummary(output.summary),
    paragraphs: options.length === 'long' ? normalizeParagraphs(output.paragraphs) : [],
    categoryName: options.categoryNames.find((name) => name === output.category) ?? null,
    tagNames: removeBlankItems(output.tags),
  };
}
