/** Resolves in a later macrotask, so that rendering and touch handling can run in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
