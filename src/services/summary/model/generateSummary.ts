import { SummarizerError, type LongSummaryResult, type SummarizerErrorReason } from '../LocalSummarizer';
import { generateContent, GenerationError } from './generateContent';
import {
  CONTEXT_WINDOW_TOKENS,
  type GenerationErrorCode,
  type GenerationRequest,
  type LanguageModel,
} from './LanguageModel';
import { parseNotes, parseSummary } from './parseModelOutput';
import { buildNotesRequest, buildSummaryRequest, type OutputMode, type SummaryOptions } from './prompts';
import { estimateTokenCount, splitIntoChunks, truncateToTokenLimit } from './tokenBudget';

/** Covers the framework's own prompt template and the error of estimateTokenCount. */
const RESERVED_TOKENS = 250;
/** Applied after an overflow: rare characters take up to three tokens each. */
const REDUCED_BUDGET_RATIO = 1 / 3;

const ERROR_REASONS: Record<GenerationErrorCode, SummarizerErrorReason> = {
  contextWindowExceeded: 'modelError',
  guardrailViolation: 'modelDeclined',
  refusal: 'modelDeclined',
  unsupportedLanguage: 'unsupportedLanguage',
  rateLimited: 'rateLimited',
  modelUnavailable: 'modelUnavailable',
  unknown: 'modelError',
};

interface Attempt {
  mode: OutputMode;
  /** The share of the estimated text budget to use. */
  budgetRatio: number;
}

/** Returns the tokens that `emptyRequest`, a request built without text, leaves for the text. */
function getTextBudget(emptyRequest: GenerationRequest): number {
  const { instructions, prompt, fields, maxResponseTokens } = emptyRequest;
  const overheadTokens = estimateTokenCount(instructions + prompt + JSON.stringify(fields));
  return CONTEXT_WINDOW_TOKENS - RESERVED_TOKENS - maxResponseTokens - overheadTokens;
}

/** Returns `text` when it fits the summary request, and otherwise the model's notes on each of its chunks. */
async function condenseText(
  model: LanguageModel,
  text: string,
  options: SummaryOptions,
  { mode, budgetRatio }: Attempt,
): Promise<string> {
  const textBudget = getTextBudget(buildSummaryRequest('', options, mode)) * budgetRatio;
  if (estimateTokenCount(text) <= textBudget) return text;

  const chunks = splitIntoChunks(text, getTextBudget(buildNotesRequest('', options.language, mode)) * budgetRatio);
  const notes: string[] = [];
  for (const chunk of chunks) {
    const content = await generateContent(model, buildNotesRequest(chunk, options.language, mode));
    notes.push(truncateToTokenLimit(parseNotes(content, mode), textBudget / chunks.length));
  }
  return notes.join('\n');
}

/** Retries once as plain text after the model declines, and once with smaller chunks after an overflow. */
async function runAttempt(
  model: LanguageModel,
  text: string,
  options: SummaryOptions,
  attempt: Attempt,
): Promise<LongSummaryResult> {
  try {
    const condensedText = await condenseText(model, text, options, attempt);
    const content = await generateContent(model, buildSummaryRequest(condensedText, options, attempt.mode));
    return parseSummary(content, options, attempt.mode);
  } catch (error) {
    const code = error instanceof GenerationError ? error.code : 'unknown';
    if (ERROR_REASONS[code] === 'modelDeclined' && attempt.mode === 'guided') {
      return runAttempt(model, text, options, { ...attempt, mode: 'plainText' });
    }
    if (code === 'contextWindowExceeded' && attempt.budgetRatio !== REDUCED_BUDGET_RATIO) {
      return runAttempt(model, text, options, { ...attempt, budgetRatio: REDUCED_BUDGET_RATIO });
    }
    throw new SummarizerError(ERROR_REASONS[code], { cause: error });
  }
}

/** Summarizes `text` on the phone or the Mac. `paragraphs` is empty for a short summary. Rejects with SummarizerError. */
export function generateSummary(
  model: LanguageModel,
  text: string,
  options: SummaryOptions,
): Promise<LongSummaryResult> {
  return runAttempt(model, text, options, { mode: 'guided', budgetRatio: 1 });
}
