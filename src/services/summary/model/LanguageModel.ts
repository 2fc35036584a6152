import type { SummarizerStatus } from '../LocalSummarizer';

/** Shared by the instructions, the schema, the prompt and the response of one request. */
export const CONTEXT_WINDOW_TOKENS = 4096;

export const GENERATION_ERROR_CODES = [
  'contextWindowExceeded',
  'guardrailViolation',
  'refusal',
  'unsupportedLanguage',
  'rateLimited',
  'modelUnavailable',
  'unknown',
] as const;
export type GenerationErrorCode = (typeof GENERATION_ERROR_CODES)[number];

/** One property of the generated object: a string, one of `choices`, or an array of `itemCount` strings. */
export interface OutputField {
  name: string;
  description: string;
  choices?: string[];
  itemCount?: { minimum: number; maximum: number };
}

export interface GenerationRequest {
  instructions: string;
  prompt: string;
  maxResponseTokens: number;
  /** Null requests plain text, which is the only output that the permissive guardrails apply to. */
  fields: OutputField[] | null;
}

/** `content` is a JSON object when the request has fields. */
export type GenerationResponse = { content: string } | { errorCode: GenerationErrorCode; errorMessage?: string };

/** Implemented by SystemModel.swift, behind the Expo module on a phone and the command-line target on a Mac. */
export interface LanguageModel {
  getAvailability(): Promise<SummarizerStatus>;
  /** Runs one GenerationRequest in a new session and resolves to a GenerationResponse, both as JSON. */
  generateResponse(requestJson: string): Promise<string>;
}
