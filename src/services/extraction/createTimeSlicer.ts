import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** Leaves time for the chunk in progress to end within a frame at 60 Hz. */
const TIME_SLICE_MS = 12;

export interface TimeSlicer {
  /** Yields to the event loop when TIME_SLICE_MS has passed since the last yield. */
  yieldIfDue(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceStartTime = Date.now();
  return {
    async yieldIfDue() {
      if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    },
  };
}
