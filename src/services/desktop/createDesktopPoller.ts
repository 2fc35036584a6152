import { hasOutstandingJobs } from '../../db/desktopQueries';
import type { PipelineDependencies } from '../summary/PipelineDependencies';

const POLL_INTERVAL_MS = 3000;

export interface DesktopPoller {
  /** Synchronizes now, then at an interval while jobs are outstanding and `signal` is not aborted. Never rejects. */
  pollDesktop(signal: AbortSignal): Promise<void>;
  stopPolling(): void;
}

export function createDesktopPoller({
  database,
  desktopLink,
  getLanguage,
  onError,
}: PipelineDependencies): DesktopPoller {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopPolling(): void {
    clearTimeout(timer);
  }

  async function pollDesktop(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    stopPolling();
    try {
      await desktopLink.synchronizeJobs({ language: getLanguage(), signal });
      if (!(await hasOutstandingJobs(database)) || signal.aborted) return;

      // An overlapping call may have set a timer in the meantime.
      stopPolling();
      timer = setTimeout(() => void pollDesktop(signal), POLL_INTERVAL_MS);
    } catch (error) {
      // Polling stays off until the next trigger, so a full disk is reported once.
      onError(error);
    }
  }

  return { pollDesktop, stopPolling };
}
