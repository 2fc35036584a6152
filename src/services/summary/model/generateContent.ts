import pTimeout from 'p-timeout';
import { z } from 'zod';

import {
  GENERATION_ERROR_CODES,
  type GenerationErrorCode,
  type GenerationRequest,
  type GenerationResponse,
  type LanguageModel,
} from './LanguageModel';

export const GENERATION_TIMEOUT_MS = 90_000;

const responseSchema: z.ZodType<GenerationResponse> = z.union([
  z.object({ content: z.string() }),
  z.object({ errorCode: z.enum(GENERATION_ERROR_CODES), errorMessage: z.string().optional() }),
]);

export class GenerationError extends Error {
  constructor(
    readonly code: GenerationErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Generation failed with code ${code}`, options);
    this.name = 'GenerationError';
  }
}

/** Runs one request with a timeout, and turns an error response into a GenerationError. */
export async function generateContent(model: LanguageModel, request: GenerationRequest): Promise<string> {
  const responseJson = await pTimeout(model.generateResponse(JSON.stringify(request)), {
    milliseconds: GENERATION_TIMEOUT_MS,
  });
  const response = responseSchema.parse(JSON.parse(responseJson));
  if ('errorCode' in response) throw new GenerationError(response.errorCode, { cause: response.errorMessage });
  return response.content;
}
