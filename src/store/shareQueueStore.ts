import { create } from 'zustand';
import type { IncomingShare } from '../platform/Dependencies';

export interface QueuedShare extends IncomingShare {
  id: number;
}

/** Shares stay here, oldest first, until the user saves or dismisses each one. */
export const useShareQueueStore = create<{ shares: QueuedShare[]; nextId: number }>(() => ({ shares: [], nextId: 1 }));

export function enqueueShare(share: IncomingShare): void {
  useShareQueueStore.setState(({ shares, nextId }) => ({
    shares: [...shares, { ...share, id: nextId }],
    nextId: nextId + 1,
  }));
}

export function removeShare(shareId: number): void {
  useShareQueueStore.setState(({ shares }) => ({ shares: shares.filter(({ id }) => id !== shareId) }));
}

export function countQueuedShares(): number {
  return useShareQueueStore.getState().shares.length;
}
