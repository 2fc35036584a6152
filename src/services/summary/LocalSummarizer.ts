import type { ModelFailureReason } from '../../db/model';
import type { Language } from '../../i18n/languages';

/** `notReady` means that the AI is turned on and its model is still downloading. */
export type SummarizerStatus = 'available' | 'notReady' | 'turnedOff' | 'unsupported';

export interface SummaryResult {
  shortSummary: string;
  /** Null selects Uncategorized. */
  categoryName: string | null;
  tagNames: string[];
}

export interface LongSummaryResult extends SummaryResult {
  paragraphs: string[];
}

export interface LocalSummarizer {
  getStatus(): Promise<SummarizerStatus>;
  /** `categoryNames` excludes the system category. Rejects with SummarizerError. */
  summarizeText(
    text: string,
    categoryNames: string[],
    language: Language,
    existingTagNames: string[],
  ): Promise<SummaryResult>;
}

/** `rateLimited` and `modelUnavailable` are transient and never count in failCount. */
export type SummarizerErrorReason = ModelFailureReason | 'rateLimited' | 'modelUnavailable';

export class SummarizerError extends Error {
  constructor(
    readonly reason: SummarizerErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Summarization failed with reason ${reason}`, options);
    this.name = 'SummarizerError';
  }
}
