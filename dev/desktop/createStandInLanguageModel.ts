import type { SummarizerStatus } from '../../src/services/summary/LocalSummarizer';
import {
  CONTEXT_WINDOW_TOKENS,
  type GenerationRequest,
  type GenerationResponse,
  type LanguageModel,
} from '../../src/services/summary/model/LanguageModel';
import { createCannedSummary } from '../standIns/createCannedSummary';

const PROMPT_TEMPLATE_TOKENS = 100;
const ASCII_CHARACTERS_PER_TOKEN = 3;

/** Returning nothing selects the canned response. */
type RequestHandler = (request: GenerationRequest) => GenerationResponse | void | Promise<GenerationResponse | void>;

export interface StandInLanguageModel extends LanguageModel {
  /** The requests that fitted the context window. */
  acceptedRequests: GenerationRequest[];
  oversizedRequests: GenerationRequest[];
  setAvailability(availability: SummarizerStatus): void;
  setRequestHandler(handler: RequestHandler): void;
}

/** Independent of the app's estimate, and assumes that the response uses all of maxResponseTokens. */
function countTokens(request: GenerationRequest, tokensPerNonAsciiCharacter: number): number {
  const characters = Array.from(request.instructions + request.prompt + JSON.stringify(request.fields));
  const asciiCount = characters.filter((character) => /\p{ASCII}/u.test(character)).length;
  const inputTokens =
    asciiCount / ASCII_CHARACTERS_PER_TOKEN + (characters.length - asciiCount) * tokensPerNonAsciiCharacter;
  return PROMPT_TEMPLATE_TOKENS + inputTokens + request.maxResponseTokens;
}

function createCannedResponse({ prompt, fields }: GenerationRequest): GenerationResponse {
  const text = /<article>\n(.*)\n<\/article>/s.exec(prompt)?.[1] ?? '';
  const choices = fields?.find((field) => field.choices)?.choices ?? [];
  const { shortSummary, paragraphs, categoryName, tagNames } = createCannedSummary(text, choices);
  if (!fields) return { content: shortSummary };

  const values: Record<string, unknown> = {
    notes: shortSummary,
    summary: shortSummary,
    paragraphs,
    category: categoryName ?? choices.at(-1),
    tags: tagNames,
  };
  return { content: JSON.stringify(Object.fromEntries(fields.map(({ name }) => [name, values[name]]))) };
}

/** Stands in for SystemModel.swift, and enforces its context window. */
export function createStandInLanguageModel({ tokensPerNonAsciiCharacter = 1 } = {}): StandInLanguageModel {
  const acceptedRequests: GenerationRequest[] = [];
  const oversizedRequests: GenerationRequest[] = [];
  let availability: SummarizerStatus = 'available';
  let handleRequest: RequestHandler = createCannedResponse;

  async function createResponse(request: GenerationRequest): Promise<GenerationResponse> {
    if (availability !== 'available') return { errorCode: 'modelUnavailable' };
    if (countTokens(request, tokensPerNonAsciiCharacter) > CONTEXT_WINDOW_TOKENS) {
      oversizedRequests.push(request);
      return { errorCode: 'contextWindowExceeded' };
    }
    acceptedRequests.push(request);
    return (await handleRequest(request)) ?? createCannedResponse(request);
  }

  return {
    acceptedRequests,
    oversizedRequests,
    getAvailability: async () => availability,
    async generateResponse(requestJson) {
      return JSON.stringify(await createResponse(JSON.parse(requestJson) as GenerationRequest));
    },
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setRequestHandler(handler) {
      handleRequest = handler;
    },
  };
}
