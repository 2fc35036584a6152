import pTimeout from 'p-timeout';

import { SummarizerError, type LocalSummarizer, type SummarizerStatus } from '../LocalSummarizer';
import { generateSummary } from './generateSummary';
import type { LanguageModel } from './LanguageModel';

export const AVAILABILITY_TIMEOUT_MS = 10_000;

/** `model` is null where the native module is not linked, as on Android. */
export function createLocalSummarizer(model: LanguageModel | null): LocalSummarizer {
  return {
    async getStatus() {
      if (!model) return 'unsupported';
      return pTimeout(model.getAvailability(), {
        milliseconds: AVAILABILITY_TIMEOUT_MS,
        fallback: (): SummarizerStatus => 'notReady',
      });
    },

    async summarizeText(text, categoryNames, language, existingTagNames) {
      if (!model) throw new SummarizerError('modelUnavailable');
      const { shortSummary, categoryName, tagNames } = await generateSummary(model, text, {
        length: 'short',
        language,
        categoryNames,
        existingTagNames,
      });
      return { shortSummary, categoryName, tagNames };
    },
  };
}
