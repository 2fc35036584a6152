import { setTimeout as waitForDelay } from 'node:timers/promises';

import { createCompanion, type Companion, type CompanionOptions } from './companion/createCompanion';
import { startWindowServer } from './server/startWindowServer';

const SCAN_INTERVAL_MS = 2000;
const QUEUE_INTERVAL_MS = 500;
const MODEL_STATUS_INTERVAL_MS = 10_000;

export interface RunningCompanion {
  companion: Companion;
  windowUrl: string;
  /** Resolves after the running job has finished. */
  stopCompanion: () => Promise<void>;
}

/** Serves the window and polls the cloud directories, the queue and the model. */
export async function startCompanion(options: CompanionOptions): Promise<RunningCompanion> {
  const companion = await createCompanion(options);
  const { windowUrl, stopServer } = await startWindowServer(companion);
  const abortController = new AbortController();
  const { signal } = abortController;

  /** Ends by rejecting when `signal` aborts. */
  async function repeatTask(runTask: () => Promise<void>, intervalMs: number): Promise<never> {
    for (;;) {
      await runTask().catch(options.onError);
      await waitForDelay(intervalMs, undefined, { signal });
    }
  }

  // The loops are separate so that a device can pair while a job is running.
  const loops = Promise.allSettled([
    repeatTask(companion.scanClouds, SCAN_INTERVAL_MS),
    repeatTask(() => companion.processQueuedJobs(signal), QUEUE_INTERVAL_MS),
    repeatTask(companion.refreshModelStatus, MODEL_STATUS_INTERVAL_MS),
  ]);

  return {
    companion,
    windowUrl,
    async stopCompanion() {
      abortController.abort();
      await Promise.all([loops, stopServer()]);
    },
  };
}
