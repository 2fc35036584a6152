import { create } from 'zustand';

export interface SortRun {
  processedCount: number;
  totalCount: number;
  abortController: AbortController;
}

/** The running sort of uncategorized articles. Home and Categories both show it. */
export const useSortRunStore = create<{ sortRun: SortRun | null }>(() => ({ sortRun: null }));

export function setSortRun(sortRun: SortRun | null): void {
  useSortRunStore.setState({ sortRun });
}
