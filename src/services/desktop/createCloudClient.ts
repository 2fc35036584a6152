import pTimeout from 'p-timeout';
import type { DesktopJobStore } from './DesktopJobStore';

const CLOUD_TIMEOUT_MS = 15_000;

/** The cloud refused a call, or the call timed out or was cancelled. It never counts in failCount. */
class CloudError extends Error {
  override name = 'CloudError';
}

export interface CloudClient {
  /** Call inside attemptCloudCalls, which handles the rejection. */
  callStore<Result>(operation: (store: DesktopJobStore) => Promise<Result>): Promise<Result>;
}

interface CloudClientOptions {
  openStore: () => DesktopJobStore;
  /** Abandons the call in flight and prevents further calls. */
  signal?: AbortSignal;
  /** Prevents further calls, but lets the call in flight finish. */
  isClosed?: () => boolean;
}

export function createCloudClient({ openStore, signal, isClosed }: CloudClientOptions): CloudClient {
  let store: DesktopJobStore | null = null;
  return {
    async callStore(operation) {
      if (signal?.aborted || isClosed?.()) throw new CloudError('Job store call was cancelled before it started');
      try {
        store ??= openStore();
        return await pTimeout(operation(store), { milliseconds: CLOUD_TIMEOUT_MS, signal });
      } catch (cause) {
        throw new CloudError(`Job store call failed or exceeded CLOUD_TIMEOUT_MS (${CLOUD_TIMEOUT_MS})`, { cause });
      }
    },
  };
}

/** Resolves to null when a cloud call in `operation` fails. Any other error is rethrown. */
export async function attemptCloudCalls<Result>(operation: () => Promise<Result>): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof CloudError) return null;
    throw error;
  }
}
