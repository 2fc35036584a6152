import {
  SummarizerError,
  type LocalSummarizer,
  type SummarizerErrorReason,
  type SummarizerStatus,
  type SummaryResult,
} from '../../src/services/summary/LocalSummarizer';
import { createCannedSummary } from './createCannedSummary';
import { waitForDelay } from './waitForDelay';

export interface StandInSummarizer extends LocalSummarizer {
  setStatus: (status: SummarizerStatus) => void;
  /** Overrides fields of every later result. Null restores the canned results. */
  setResult: (result: Partial<SummaryResult> | null) => void;
  getErrorReason: () => SummarizerErrorReason | null;
  setErrorReason: (reason: SummarizerErrorReason | null) => void;
  setDelay: (delayMs: number) => void;
}

export function createStandInSummarizer(): StandInSummarizer {
  let currentStatus: SummarizerStatus = 'available';
  let resultOverrides: Partial<SummaryResult> | null = null;
  let errorReason: SummarizerErrorReason | null = null;
  let currentDelayMs = 0;

  return {
    getStatus: async () => currentStatus,
    async summarizeText(text, categoryNames) {
      await waitForDelay(currentDelayMs);
      if (currentStatus !== 'available') throw new SummarizerError('modelUnavailable');
      if (errorReason) throw new SummarizerError(errorReason);

      const { shortSummary, categoryName, tagNames } = createCannedSummary(text, categoryNames);
      return { shortSummary, categoryName, tagNames, ...resultOverrides };
    },
    setStatus(status) {
      currentStatus = status;
    },
    setResult(result) {
      resultOverrides = result;
    },
    getErrorReason: () => errorReason,
    setErrorReason(reason) {
      errorReason = reason;
    },
    setDelay(delayMs) {
      currentDelayMs = delayMs;
    },
  };
}
