import pLimit from 'p-limit';

/** Returns a function that runs `operation`. All calls made during one run share one further run. */
export function coalesceCalls(operation: () => Promise<void>): () => void {
  const enqueueRun = pLimit(1);
  return () => {
    if (enqueueRun.pendingCount === 0) void enqueueRun(operation);
  };
}
