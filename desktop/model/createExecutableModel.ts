import { z } from 'zod';

import { AVAILABILITY_TIMEOUT_MS } from '../../src/services/summary/model/createLocalSummarizer';
import { GENERATION_TIMEOUT_MS } from '../../src/services/summary/model/generateContent';
import type { LanguageModel } from '../../src/services/summary/model/LanguageModel';
import { runProcess } from '../runProcess';

const availabilitySchema = z.object({ availability: z.enum(['available', 'notReady', 'turnedOff', 'unsupported']) });

/** Runs the Swift executable once per call, so a crash or a hang affects only that call. */
export function createExecutableModel(
  executablePath: string,
  generationTimeoutMs = GENERATION_TIMEOUT_MS,
): LanguageModel {
  return {
    async getAvailability() {
      const output = await runProcess(executablePath, ['availability'], { timeoutMs: AVAILABILITY_TIMEOUT_MS });
      return availabilitySchema.parse(JSON.parse(output)).availability;
    },
    generateResponse(requestJson) {
      return runProcess(executablePath, ['generate'], { input: requestJson, timeoutMs: generationTimeoutMs });
    },
  };
}
